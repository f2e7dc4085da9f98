import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputInstance} from 'react-native';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {formatPhone} from '@/shared/lib/phone';
import {joinParts} from '@/shared/lib/text';
import {Avatar} from '@/shared/ui/display/Avatar';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {useCustomerSuggestions} from '../model/useCustomerSuggestions';
import {FormCard} from './FormCard';

interface CustomerSearchCardProps {
  inputRef: Ref<TextInputInstance>;
  error?: string;
  onSelect: (customer: Customer) => void;
  onCreate: (searchText: string) => void;
}

export function CustomerSearchCard({
  inputRef,
  error,
  onSelect,
  onCreate,
}: CustomerSearchCardProps): ReactElement {
  const {t} = useTranslation(['bookingForm', 'customers']);
  const [text, setText] = useState('');
  const q = text.trim();
  const {customers, isLoading, searchQuery} = useCustomerSuggestions(q);
  const hasNoMatch = q !== '' && customers.length === 0 && !isLoading && !searchQuery.error;

  return (
    <FormCard title={t('steps.customer')}>
      <SearchField
        ref={inputRef}
        isCompact={false}
        label={t('customer.search')}
        placeholder={t('customer.searchPlaceholder')}
        autoCapitalize="words"
        error={error}
        value={text}
        onChangeText={setText}
      />
      <DividedRows>
        <ListRow
          icon={UserPlus}
          title={t('customer.create')}
          aria-label={t('customer.create')}
          subtitle={hasNoMatch ? t('customer.noMatch', {text: q}) : t('customer.createHint')}
          onPress={() => onCreate(q)}
        />
        {isLoading && <RowsSkeleton variant="rows" rowCount={4} />}
        {customers.map(customer => (
          <ListRow
            key={customer.id}
            leading={<Avatar name={customer.name} size={40} />}
            title={customer.name}
            subtitle={joinParts(
              formatPhone(customer.phone),
              customer.isBusiness && t('customers:clientType.business'),
            )}
            trailing={null}
            onPress={() => onSelect(customer)}
          />
        ))}
      </DividedRows>
      <RetryNotice query={searchQuery} />
    </FormCard>
  );
}
