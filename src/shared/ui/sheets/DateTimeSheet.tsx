import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';
import {Button} from '../buttons/Button';
import {Sheet} from './Sheet';

interface DateTimeSheetProps extends DateTimePickerProps {
  children: (draftValue: string, setDraftValue: (value: string) => void) => ReactNode;
}

/** Presents an inline date or time control, and reports its value on Done. */
export function DateTimeSheet({
  isVisible,
  mode,
  title,
  value,
  onConfirm,
  onClose,
  children,
}: DateTimeSheetProps): ReactElement {
  const {t} = useTranslation();
  const [draftValue, setDraftValue] = useState<string | null>(null);

  function closeSheet(): void {
    setDraftValue(null);
    onClose();
  }

  function confirmValue(): void {
    closeSheet();
    onConfirm(draftValue || value);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={title}
      icon={mode === 'date' ? CalendarDays : Clock}
      footer={<Button label={t('actions.done')} onPress={confirmValue} />}>
      {children(draftValue ?? value, setDraftValue)}
    </Sheet>
  );
}
