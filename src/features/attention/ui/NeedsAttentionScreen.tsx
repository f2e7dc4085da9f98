import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {countAttentionItems} from '@/entities/attention/attentionGroups';
import {useAttention} from '@/entities/attention/useAttention';
import {DriverPickerSheet} from '@/entities/driver/DriverPickerSheet';
import {formatDate} from '@/shared/lib/formatDate';
import {joinParts} from '@/shared/lib/text';
import {useToday} from '@/shared/lib/useToday';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {useAssignment} from '../model/useAssignment';
import {AttentionList} from './AttentionList';

const MAX_GROUP_SIZE = 200;

export function NeedsAttentionScreen({route}: ScreenProps<'NeedsAttention'>): ReactElement {
  const {t} = useTranslation('attention');
  const today = useToday();
  const query = useAttention(MAX_GROUP_SIZE);
  const {booking, picker, openPicker, assignDriver} = useAssignment();

  return (
    <Screen
      title={t('title')}
      subtitle={formatDate(today, 'long')}
      dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {attention =>
          countAttentionItems(attention) > 0 ? (
            <AttentionList
              attention={attention}
              initialGroupName={route.params?.groupName}
              onAssign={openPicker}
              onRefresh={query.refetch}
            />
          ) : (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
      </QueryView>
      <DriverPickerSheet
        isVisible={picker.isOpen}
        onClose={picker.close}
        title={t('actions.assign')}
        subtitle={joinParts(booking?.ref, booking?.customerName)}
        excludedId={booking?.driver?.id}
        onSelect={assignDriver}
      />
    </Screen>
  );
}
