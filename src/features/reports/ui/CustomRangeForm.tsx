import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCodeMessage} from '@/shared/api/getErrorMessage';
import {Button} from '@/shared/ui/buttons/Button';
import {DateTimeField} from '@/shared/ui/inputs/DateTimeField';
import {findRangeError, type DateRange} from '../model/dateRange';

interface CustomRangeFormProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
}

export function CustomRangeForm({initialRange, onApply}: CustomRangeFormProps): ReactElement {
  const {t} = useTranslation('reports', {keyPrefix: 'range'});
  const [range, setRange] = useState(initialRange);
  const errorCode = findRangeError(range);
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('from')}
        value={range.from}
        onChange={from => setRange({...range, from})}
      />
      <DateTimeField
        mode="date"
        label={t('to')}
        value={range.to}
        error={errorCode ? getErrorCodeMessage(errorCode) : undefined}
        onChange={to => setRange({...range, to})}
      />
      <Button label={t('apply')} isDisabled={errorCode !== null} onPress={() => onApply(range)} />
    </>
  );
}
