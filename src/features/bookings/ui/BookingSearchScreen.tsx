import PackageSearch from 'lucide-react-native/icons/package-search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';
import {useBookingList} from '@/entities/booking/useBookingList';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {createSelectionStore} from '../model/selectionStore';
import {BookingCards} from './BookingCards';
import {SelectableScreen} from './SelectableScreen';

const DEBOUNCE_MS = 200;

export function BookingSearchScreen(): ReactElement {
  const {t} = useTranslation(['bookings', 'common']);
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text.trim(), DEBOUNCE_MS);
  const query = useBookingList({q: searchText}, {isEnabled: searchText !== ''});
  const [selectionStore] = useState(createSelectionStore);

  return (
    <SelectableScreen
      query={query}
      selectionStore={selectionStore}
      title={t('list.search')}
      titleContent={
        <SearchField
          autoFocus={text === ''}
          label={t('list.search')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
      }>
      {searchText === '' ? (
        <EmptyState
          icon={PackageSearch}
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
        />
      ) : (
        <BookingCards
          key={searchText}
          query={query}
          selectionStore={selectionStore}
          hasDates
          emptyState={
            <EmptyState
              icon={SearchX}
              title={t('common:states.noResultsTitle')}
              message={t('search.noResultsMessage')}
              action={{
                label: t('search.restart'),
                variant: 'secondary',
                onPress: () => setText(''),
              }}
            />
          }
        />
      )}
    </SelectableScreen>
  );
}
