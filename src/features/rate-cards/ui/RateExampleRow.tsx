import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RateExample} from '@/shared/api/generated/api.schemas';
import {formatCompactMoney, formatMoney} from '@/shared/lib/money';
import {AppText} from '@/shared/ui/AppText';
import {ListRow} from '@/shared/ui/display/ListRow';
import type {RateTerms} from '../model/rateCardFormValues';

interface RateExampleRowProps {
  example: RateExample;
  terms: RateTerms;
}

export function RateExampleRow({example, terms}: RateExampleRowProps): ReactElement {
  const {t} = useTranslation('rateCards');
  const {distanceKm, itemCount, amount, isMinimumApplied} = example;
  return (
    <ListRow
      title={t('examples.job', {distanceKm, count: itemCount})}
      subtitle={t('examples.sum', {
        distanceKm,
        itemCount,
        baseFee: formatCompactMoney(terms.baseFee),
        perKm: formatCompactMoney(terms.perKm),
        perItem: formatCompactMoney(terms.perItem),
      })}
      trailing={
        <View style={styles.price}>
          <AppText variant="screenTitle" color="primary">
            {formatMoney(amount)}
          </AppText>
          {isMinimumApplied && (
            <AppText variant="footnote" weight="medium" tone="warning">
              {t('examples.minimumApplies')}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  price: {alignItems: 'flex-end'},
});
