import {yupResolver} from '@hookform/resolvers/yup';
import {useTranslation} from 'react-i18next';
import type {RateCard} from '@/shared/api/generated/api.schemas';
import {createRateCard, getRateCard, updateRateCard} from '@/shared/api/generated/rate-cards';
import {useRecordForm, type RecordForm} from '@/shared/forms/useRecordForm';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {
  rateCardFormSchema,
  toRateCardFormValues,
  toRateTerms,
  type RateCardFormValues,
} from './rateCardFormValues';

function saveRateCard(
  values: RateCardFormValues,
  id: string,
  updatedAt: string | undefined,
): Promise<RateCard> {
  const fields = {name: values.name, ...toRateTerms(values)};
  return updatedAt ? updateRateCard(id, {...fields, updatedAt}) : createRateCard({...fields, id});
}

export function useRateCardForm(rateCard: RateCard | undefined): RecordForm<RateCardFormValues> {
  const {t} = useTranslation('rateCards');
  const navigation = useAppNavigation();

  return useRecordForm({
    initialRecord: rateCard,
    resolver: yupResolver(rateCardFormSchema),
    changes: ['rateCards'],
    toFormValues: toRateCardFormValues,
    loadRecord: getRateCard,
    saveRecord: saveRateCard,
    onSaved() {
      showToast(t('form.saved'));
      navigation.goBack();
    },
  });
}
