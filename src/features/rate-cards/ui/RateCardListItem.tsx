import Receipt from 'lucide-react-native/icons/receipt';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RateCard} from '@/shared/api/generated/api.schemas';
import {formatCompactMoney} from '@/shared/lib/money';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useColors} from '@/shared/theme/useTheme';
import {Card} from '@/shared/ui/display/Card';
import {Divider} from '@/shared/ui/display/Divider';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Metric} from '@/shared/ui/display/Metric';
import {AMOUNT_FIELD_NAMES} from '../model/rateCardFormValues';

export function RateCardListItem({rateCard}: {rateCard: RateCard}): ReactElement {
  const {t} = useTranslation('rateCards');
  const navigation = useAppNavigation();
  const colors = useColors();
  return (
    <Card
      variant="list"
      onPress={() => navigation.navigate('RateCardForm', {rateCard})}
      style={styles.card}>
      <ListRow
        icon={Receipt}
        title={rateCard.name}
        subtitle={t('customerCount', {count: rateCard.customerCount})}
        trailing={<ChevronRight size={20} color={colors.textSecondary} />}
      />
      <Divider />
      <View style={styles.amounts}>
        {AMOUNT_FIELD_NAMES.map(name => (
          <Metric
            key={name}
            value={formatCompactMoney(rateCard[name])}
            label={t(`fields.${name}`)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 2},
  amounts: {flexDirection: 'row', marginTop: 10},
});
