import type {ReactElement} from 'react';
import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';
import {fontWeights} from '@/shared/theme/typography';
import {useActiveColorScheme, useColors} from '@/shared/theme/useTheme';
import {DateTimeSheet} from '@/shared/ui/sheets/DateTimeSheet';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  return (
    <DateTimeSheet {...props}>
      {(draftValue, setDraftValue) => (
        <input
          type={props.mode}
          aria-label={props.title}
          value={draftValue}
          min={props.minimumDate}
          max={props.maximumDate}
          onChange={event => setDraftValue(event.target.value)}
          style={{
            ...fontWeights.medium,
            colorScheme,
            padding: 18,
            border: `1px solid ${colors.outline}`,
            borderRadius: 16,
            fontSize: 24,
            color: colors.textPrimary,
            background: colors.screenBackground,
          }}
        />
      )}
    </DateTimeSheet>
  );
}
