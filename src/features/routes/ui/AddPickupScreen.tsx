import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AddressField} from '@/entities/address/AddressField';
import {RouteErrorNotice} from '@/entities/route/RouteErrorNotice';
import {useRoute} from '@/entities/route/useRoute';
import type {Address} from '@/shared/api/generated/api.schemas';
import {addStop} from '@/shared/api/generated/routes';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import {getRouteSubtitle} from '../model/describeRoute';
import {useRouteSubmission} from '../model/useRouteSubmission';
import {StopSuggestions, type NewStop} from './StopSuggestions';

export function AddPickupScreen({route: {params}}: ScreenProps<'AddPickup'>): ReactElement {
  const {t} = useTranslation('routes');
  const {routeId} = params;
  const query = useRoute(routeId);
  const [address, setAddress] = useState<Address | null>(null);
  const {error, isSaving, submitEdit, reloadRoute} = useRouteSubmission(routeId, address !== null);

  function submitStop(stop: NewStop): void {
    submitEdit(updatedAt => addStop(routeId, {...stop, updatedAt}), t('pickup.added'));
  }

  return (
    <Screen
      leading="close"
      title={t('editor.addPickup')}
      subtitle={query.data && getRouteSubtitle(query.data)}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        <>
          <RouteErrorNotice error={error} onReload={() => void reloadRoute()} />
          <Button
            label={t('pickup.addAddress')}
            isDisabled={address === null}
            isLoading={isSaving}
            onPress={() => address && submitStop({type: 'address', address})}
          />
        </>
      }>
      <FormContent hasSuggestions>
        <Card>
          <AddressField label={t('pickup.address')} value={address} onChange={setAddress} />
        </Card>
        <QueryView query={query} skeleton={<RowsSkeleton variant="rows" rowCount={2} />}>
          {route => <StopSuggestions route={route} isDisabled={isSaving} onSelect={submitStop} />}
        </QueryView>
      </FormContent>
    </Screen>
  );
}
