import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {Divider} from '@/shared/ui/display/Divider';
import {ListRow} from '@/shared/ui/display/ListRow';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {countAttentionItems} from './attentionGroups';
import {AttentionSummaryRows} from './AttentionSummaryRows';
import {useAttention} from './useAttention';

export function AttentionCard(): ReactElement {
  const {t} = useTranslation('attention');
  const navigation = useAppNavigation();
  const {data: attention, isPending, isLoadingError, refetch} = useAttention(1);
  const itemCount = attention ? countAttentionItems(attention) : 0;

  return (
    <Card style={styles.card}>
      <CardHeader
        title={t('title')}
        trailing={
          itemCount > 0 && (
            <TextButton
              label={t('seeAll', {itemCount})}
              onPress={() => navigation.navigate('NeedsAttention')}
            />
          )
        }
      />
      <View>
        <Divider />
        {attention && <AttentionSummaryRows attention={attention} />}
        {isPending && <RowsSkeleton variant="rows" rowCount={2} />}
        {isLoadingError && (
          <ListRow
            title={t('loadFailure')}
            trailing={<TextButton label={t('checkAgain')} onPress={() => void refetch()} />}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingBottom: 4}});
