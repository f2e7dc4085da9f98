import type {ReactElement} from 'react';
import {ListRow, type ListRowProps} from '../display/ListRow';
import {SelectionMark} from './SelectionMark';

interface OptionRowProps extends Omit<ListRowProps, 'trailing' | 'aria-checked'> {
  isSelected: boolean;
  onPress: () => void;
}

/** A radio row, or a checkbox row with `role="checkbox"`. */
export function OptionRow({isSelected, ...rowProps}: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      {...rowProps}
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}
