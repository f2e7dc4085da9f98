import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRateCardList} from '@/entities/rate-card/useRateCardList';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {FloatingButton} from '@/shared/ui/buttons/FloatingButton';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {CardList} from '@/shared/ui/layout/CardList';
import {Screen} from '@/shared/ui/layout/Screen';
import {RateCardListItem} from './RateCardListItem';

export function RateCardsScreen({navigation}: ScreenProps<'RateCards'>): ReactElement {
  const {t} = useTranslation('rateCards');
  const query = useRateCardList();
  const addAction = {
    icon: Plus,
    label: t('add'),
    onPress: () => navigation.navigate('RateCardForm'),
  };

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {rateCards =>
          rateCards.length === 0 ? (
            <EmptyState
              icon={Receipt}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={addAction}
            />
          ) : (
            <>
              <CardList
                hasFloatingButton
                data={rateCards}
                renderItem={({item}) => <RateCardListItem rateCard={item} />}
                onRefresh={query.refetch}
              />
              <FloatingButton {...addAction} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
