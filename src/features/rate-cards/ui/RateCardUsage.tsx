import Contact from 'lucide-react-native/icons/contact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRateCardList} from '@/entities/rate-card/useRateCardList';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Card} from '@/shared/ui/display/Card';
import {ListRow} from '@/shared/ui/display/ListRow';
import {DeleteRateCardButton} from './DeleteRateCardButton';

interface RateCardUsageProps {
  rateCardId: string;
  onDeleted: () => void;
}

/** Links to the customers on a rate card, or offers to delete it if there are none. */
export function RateCardUsage({rateCardId, onDeleted}: RateCardUsageProps): ReactElement | null {
  const {t} = useTranslation('rateCards');
  const navigation = useAppNavigation();
  const rateCard = useRateCardList().data?.find(({id}) => id === rateCardId);
  if (!rateCard) {
    return null;
  }
  if (rateCard.customerCount === 0) {
    return <DeleteRateCardButton rateCard={rateCard} onDeleted={onDeleted} />;
  }
  return (
    <Card variant="rows">
      <ListRow
        icon={Contact}
        title={t('customerCount', {count: rateCard.customerCount})}
        subtitle={t('form.customersHint')}
        onPress={() => navigation.navigate('Customers', {rateCardId, rateCardName: rateCard.name})}
      />
    </Card>
  );
}
