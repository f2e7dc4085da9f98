import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ChatContact} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {Avatar} from '@/shared/ui/display/Avatar';
import {ListRow} from '@/shared/ui/display/ListRow';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {NoResults} from '@/shared/ui/feedback/NoResults';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {Screen} from '@/shared/ui/layout/Screen';
import {describeContact} from '../model/chatFormat';
import {useContactList} from '../model/useContactList';
import {useParticipantFilter} from '../model/useParticipantFilter';
import {GroupedList} from './GroupedList';
import {ParticipantChips} from './ParticipantChips';

export function NewMessageScreen({navigation, route}: ScreenProps<'NewMessage'>): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const {
    participantType = 'driver',
    setParticipantType,
    searchText,
    setSearchText,
    q,
  } = useParticipantFilter(route.params.participantType);
  const query = useContactList({participantType, q});

  function openThread(contact: ChatContact): void {
    navigation.replace('Thread', {
      participantType: contact.participantType,
      participantId: contact.participantId,
    });
  }

  return (
    <Screen
      leading="close"
      title={t('newMessage.title')}
      headerContent={
        <SearchField
          label={t('inbox.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      }
      dataUpdatedAt={query.dataUpdatedAt}>
      <ParticipantChips value={participantType} onChange={setParticipantType} />
      <GroupedList
        key={participantType}
        query={query}
        getKey={contact => contact.participantId}
        renderRow={contact => (
          <ListRow
            title={contact.name}
            subtitle={joinParts(describeContact(contact), contact.online && t('common:online'))}
            leading={<Avatar name={contact.name} isOnline={contact.online ?? undefined} />}
            onPress={() => openThread(contact)}
          />
        )}
        emptyState={
          q ? (
            <NoResults onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon={Users}
              title={t('newMessage.emptyTitle')}
              message={t(`newMessage.emptyMessage.${participantType}`)}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: 16, marginBottom: 12},
});
