import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getToday} from '@/shared/lib/businessTime';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {SegmentedControl} from '@/shared/ui/inputs/SegmentedControl';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {resolveRange, type RangeSelection} from '../model/dateRange';
import {CustomRangeForm} from './CustomRangeForm';

const CHOICES = ['today', 'week', 'month', 'custom'] as const;

interface RangePickerProps {
  selection: RangeSelection;
  onChange: (selection: RangeSelection) => void;
}

export function RangePicker({selection, onChange}: RangePickerProps): ReactElement {
  const {t} = useTranslation('reports', {keyPrefix: 'range'});
  const sheet = useDisclosure();
  return (
    <>
      <SegmentedControl
        label={t('label')}
        segments={CHOICES.map(value => ({value, label: t(value)}))}
        value={typeof selection === 'string' ? selection : 'custom'}
        onChange={choice => (choice === 'custom' ? sheet.open() : onChange(choice))}
      />
      <Sheet
        isVisible={sheet.isOpen}
        onClose={sheet.close}
        icon={CalendarRange}
        title={t('label')}
        subtitle={t('limit')}>
        <CustomRangeForm
          initialRange={resolveRange(selection, getToday())}
          onApply={range => {
            sheet.close();
            onChange(range);
          }}
        />
      </Sheet>
    </>
  );
}
