import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {DividedRows} from '../display/DividedRows';
import {ListRow} from '../display/ListRow';
import {Sheet, type SheetProps} from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
  /** `false` entries are left out, so an action can be conditional. */
  actions: (MenuAction | false)[];
}

export function MenuSheet({actions, ...sheetProps}: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <DividedRows>
        {actions
          .filter(action => action !== false)
          .map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              iconTone={action.isDestructive ? 'danger' : 'neutral'}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
      </DividedRows>
    </Sheet>
  );
}
