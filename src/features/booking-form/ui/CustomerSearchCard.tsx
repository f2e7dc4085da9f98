import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCustomerList} from '@/entities/customer/useCustomerList';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {formatPhone} from '@/shared/lib/phone';
import {joinParts} from '@/shared/lib/text';
import {Avatar} from '@/shared/ui/display/Avatar';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {SearchField} from '@/shared/ui/inputs/SearchField';
import {FormCard} from './FormCard';

const MAX_RESULT_COUNT = 12;

interface CustomerSearchCardProps {
  error?: string;
  onSelect: (customer: Customer) => void;
  onCreate: (searchText: string) => void;
}

export function CustomerSearchCard({
  error,
  onSelect,
  onCreate,
}: CustomerSearchCardProps): ReactElement {
  const {t} = useTranslation(['bookingForm', 'customers']);
  const [text, setText] = useState('');
  const q = text.trim();
  const query = useCustomerList({q: q || undefined, limit: MAX_RESULT_COUNT});
  const hasNoMatch = q !== '' && query.data?.length === 0;

  return (
    <FormCard title={t('steps.customer')}>
      <SearchField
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
        {query.isLoading && <RowsSkeleton variant="rows" rowCount={4} />}
        {query.data?.map(customer => (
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
      <RetryNotice query={query} />
    </FormCard>
  );
}
