import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ATTENTION_GROUP_NAMES,
  countAttentionItems,
  type AttentionGroupName,
} from '@/entities/attention/attentionGroups';
import type {Attention, AttentionBooking} from '@/shared/api/generated/api.schemas';
import {Notice} from '@/shared/ui/feedback/Notice';
import {Chip} from '@/shared/ui/inputs/Chip';
import {CardList} from '@/shared/ui/layout/CardList';
import {ScrollRow} from '@/shared/ui/layout/ScrollRow';
import {listAttentionRows} from '../model/attentionRows';
import {BookingProblemCard} from './BookingProblemCard';
import {OfflineVehicleCard} from './OfflineVehicleCard';

interface AttentionListProps {
  attention: Attention;
  initialGroupName: AttentionGroupName | undefined;
  onAssign: (booking: AttentionBooking) => void;
  onRefresh: () => Promise<unknown>;
}

export function AttentionList({
  attention,
  initialGroupName,
  onAssign,
  onRefresh,
}: AttentionListProps): ReactElement {
  const {t} = useTranslation('attention');
  const [chosenGroupName, setChosenGroupName] = useState(initialGroupName);
  const groupNames = ATTENTION_GROUP_NAMES.filter(name => attention[name].count > 0);
  // Once the chosen group is empty, every group is shown.
  const groupName = groupNames.find(name => name === chosenGroupName);
  const rows = listAttentionRows(attention, groupName);
  const totalCount = countAttentionItems(attention);
  const itemCount = groupName ? attention[groupName].count : totalCount;

  return (
    <>
      <ScrollRow>
        <Chip
          label={t('groups.all')}
          count={totalCount}
          isSelected={!groupName}
          onPress={() => setChosenGroupName(undefined)}
        />
        {groupNames.map(name => (
          <Chip
            key={name}
            label={t(`groups.${name}`)}
            count={attention[name].count}
            isSelected={name === groupName}
            onPress={() => setChosenGroupName(name)}
          />
        ))}
      </ScrollRow>
      {rows.length < itemCount && (
        <View style={styles.notice}>
          <Notice tone="primary" message={t('truncated', {rowCount: rows.length, itemCount})} />
        </View>
      )}
      <CardList
        key={groupName}
        isBelowFilters
        data={rows}
        onRefresh={onRefresh}
        renderItem={({item}) =>
          item.groupName === 'offline' ? (
            <OfflineVehicleCard vehicle={item.vehicle} />
          ) : (
            <BookingProblemCard
              groupName={item.groupName}
              booking={item.booking}
              onAssign={onAssign}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({notice: {paddingHorizontal: 16, paddingBottom: 4}});
