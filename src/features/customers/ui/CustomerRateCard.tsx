import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatRateTerms} from '@/entities/rate-card/formatRateTerms';
import {useRateCardList} from '@/entities/rate-card/useRateCardList';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {AppText} from '@/shared/ui/AppText';
import {DetailRow} from '@/shared/ui/display/DetailRow';

export function CustomerRateCard({customer}: {customer: Customer}): ReactElement | null {
  const {t} = useTranslation('customers');
  const rateCard = useRateCardList().data?.find(({id}) => id === customer.rateCardId);
  if (!customer.rateCardName) {
    return null;
  }
  return (
    <View>
      <DetailRow label={t('profile.rateCard')} value={customer.rateCardName} />
      <AppText variant="caption" color="textSecondary" style={styles.terms}>
        {rateCard && formatRateTerms(rateCard)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: {minHeight: 18, textAlign: 'right'},
});
