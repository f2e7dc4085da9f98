import Receipt from 'lucide-react-native/icons/receipt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {SelectField} from '@/shared/ui/inputs/SelectField';
import {formatRateTerms} from './formatRateTerms';
import {RateCardPickerSheet} from './RateCardPickerSheet';
import {useRateCardList} from './useRateCardList';

interface RateCardFieldProps {
  rateCardId: string;
  error?: string;
  onChange: (rateCardId: string) => void;
}

export function RateCardField({rateCardId, error, onChange}: RateCardFieldProps): ReactElement {
  const {t} = useTranslation('rateCards');
  const picker = useDisclosure();
  const rateCard = useRateCardList().data?.find(({id}) => id === rateCardId);
  return (
    <>
      <SelectField
        label={t('picker.label')}
        placeholder={t('picker.title')}
        icon={Receipt}
        value={rateCard?.name}
        hint={rateCard && formatRateTerms(rateCard)}
        error={error}
        onPress={picker.open}
      />
      <RateCardPickerSheet
        isVisible={picker.isOpen}
        onClose={picker.close}
        selectedId={rateCardId}
        onSelect={onChange}
      />
    </>
  );
}
