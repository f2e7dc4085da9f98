import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AddressField} from '@/entities/address/AddressField';
import type {Address} from '@/shared/api/generated/api.schemas';
import {Card} from '@/shared/ui/display/Card';
import {Notice} from '@/shared/ui/feedback/Notice';
import type {CompanyFormValues} from '../model/useCompanyForm';
import {DepotMap} from './DepotMap';

interface DepotCardProps {
  control: Control<CompanyFormValues>;
  savedAddress: Address | null;
}

export function DepotCard({control, savedAddress}: DepotCardProps): ReactElement {
  const {t} = useTranslation('company');
  const {field, fieldState} = useController({control, name: 'depotAddress'});
  const address = field.value;
  const isMoved = savedAddress !== null && address !== null && address.text !== savedAddress.text;
  return (
    <Card>
      <AddressField
        label={t('details.depotAddress')}
        hint={t('details.depotHint')}
        value={address}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {isMoved && <Notice tone="warning" message={t('details.depotChange')} />}
      {address && <DepotMap address={address} />}
    </Card>
  );
}
