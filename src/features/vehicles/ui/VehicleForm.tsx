import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {FormTextField} from '@/shared/forms/FormTextField';
import {RecordFormFooter} from '@/shared/forms/RecordFormFooter';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Card} from '@/shared/ui/display/Card';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import {useVehicleForm} from '../model/useVehicleForm';
import {RetireVehicleButton} from './RetireVehicleButton';
import {VehicleDriverField} from './VehicleDriverField';
import {VehicleLimitFields} from './VehicleLimitFields';
import {VehicleScheduleFields} from './VehicleScheduleFields';

export function VehicleForm({vehicle}: {vehicle: Vehicle | undefined}): ReactElement {
  const {t} = useTranslation('vehicles');
  const navigation = useAppNavigation();
  const {form, ...state} = useVehicleForm(vehicle);

  function openVehicleList(): void {
    state.allowLeaving();
    openTab(navigation, 'Vehicles');
  }

  return (
    <Screen
      leading="close"
      title={vehicle ? t('form.editTitle') : t('form.addTitle')}
      subtitle={vehicle?.rego}
      footer={<RecordFormFooter submitLabel={t('form.save')} state={state} />}>
      <FormContent>
        <Card>
          <FormTextField
            control={form.control}
            name="rego"
            label={t('form.rego')}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('capacityM3')}
          />
          <VehicleDriverField control={form.control} />
        </Card>
        <VehicleLimitFields control={form.control} />
        <VehicleScheduleFields control={form.control} />
        {vehicle && <RetireVehicleButton vehicle={vehicle} onRetired={openVehicleList} />}
      </FormContent>
    </Screen>
  );
}
