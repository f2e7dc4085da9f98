import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Address} from '@/shared/api/generated/api.schemas';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {Notice} from '@/shared/ui/feedback/Notice';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {AddressSuggestionRow} from './AddressSuggestionRow';
import {useAddressSuggestions} from './useAddressSuggestions';

interface AddressSuggestionListProps {
  text: string;
  customerId?: string;
  onSelect: (address: Address) => void;
}

export function AddressSuggestionList({
  text,
  customerId,
  onSelect,
}: AddressSuggestionListProps): ReactElement {
  const {t} = useTranslation('bookingForm');
  const {suggestions, isLoading, hasNoMatch, searchQuery} = useAddressSuggestions(text, customerId);
  return (
    <>
      {suggestions.length > 0 && (
        <DividedRows>
          {suggestions.map(suggestion => (
            <AddressSuggestionRow
              key={suggestion.address.text}
              suggestion={suggestion}
              typedText={text}
              onPress={() => onSelect(suggestion.address)}
            />
          ))}
        </DividedRows>
      )}
      {isLoading && <RowsSkeleton variant="rows" rowCount={2} />}
      {hasNoMatch && <Notice tone="neutral" message={t('address.noMatch')} />}
      <RetryNotice query={searchQuery} />
    </>
  );
}
