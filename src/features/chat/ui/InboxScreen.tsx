import {useIsFocused} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAndroidBack} from '@/shared/lib/useAndroidBack';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useToday} from '@/shared/lib/useToday';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {FloatingButton} from '@/shared/ui/buttons/FloatingButton';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {NoResults} from '@/shared/ui/feedback/NoResults';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {Screen} from '@/shared/ui/layout/Screen';
import {useConversationList} from '../model/useConversationList';
import {useParticipantFilter} from '../model/useParticipantFilter';
import {useUnreadTotals} from '../model/useUnreadCount';
import {ConversationRow} from './ConversationRow';
import {GroupedList} from './GroupedList';
import {ParticipantChips} from './ParticipantChips';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const search = useDisclosure();
  const {participantType, setParticipantType, searchText, setSearchText, q} =
    useParticipantFilter();
  const query = useConversationList({participantType, q});
  const unreadTotals = useUnreadTotals();
  const isFiltered = Boolean(participantType ?? q);
  const isInboxEmpty = !isFiltered && query.data?.length === 0;
  const newMessageAction = {
    icon: SquarePen,
    label: t('newMessage.title'),
    onPress: (): void => navigation.navigate('NewMessage', {participantType}),
  };
  useAndroidBack(useIsFocused() && search.isOpen, closeSearch);

  function closeSearch(): void {
    search.close();
    setSearchText('');
  }

  function clearFilters(): void {
    closeSearch();
    setParticipantType(undefined);
  }

  return (
    <Screen
      title={t('common:navigation.Inbox')}
      titleContent={
        search.isOpen && (
          <SearchField
            autoFocus
            label={t('inbox.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      leading={search.isOpen ? 'back' : 'menu'}
      onLeadingPress={search.isOpen ? closeSearch : undefined}
      actions={
        !search.isOpen && (
          <IconButton icon={Search} label={t('common:actions.search')} onPress={search.open} />
        )
      }
      dataUpdatedAt={query.dataUpdatedAt}>
      <ParticipantChips
        hasAllOption
        value={participantType}
        onChange={setParticipantType}
        unreadTotals={unreadTotals}
      />
      <GroupedList
        key={participantType}
        query={query}
        getKey={conversation => conversation.id}
        renderRow={conversation => <ConversationRow conversation={conversation} today={today} />}
        emptyState={
          isFiltered ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={MessageCircle}
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
              action={newMessageAction}
            />
          )
        }
      />
      {!isInboxEmpty && <FloatingButton {...newMessageAction} />}
    </Screen>
  );
}
