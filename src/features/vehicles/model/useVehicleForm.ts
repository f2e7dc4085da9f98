import {yupResolver} from '@hookform/resolvers/yup';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {createVehicle, getVehicle, updateVehicle} from '@/shared/api/generated/vehicles';
import {useRecordForm, type RecordForm} from '@/shared/forms/useRecordForm';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {
  toVehicleFormValues,
  toVehicleInput,
  vehicleFormSchema,
  type VehicleFormValues,
} from './vehicleForm';
import {getVehicleQueryKey} from './vehicleQueries';

function saveVehicle(
  values: VehicleFormValues,
  id: string,
  updatedAt: string | undefined,
): Promise<Vehicle> {
  const fields = toVehicleInput(values);
  return updatedAt ? updateVehicle(id, {...fields, updatedAt}) : createVehicle({...fields, id});
}

/** Edits `vehicle`, or adds one if it is undefined. */
export function useVehicleForm(vehicle: Vehicle | undefined): RecordForm<VehicleFormValues> {
  const {t} = useTranslation('vehicles');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  return useRecordForm({
    initialRecord: vehicle,
    resolver: yupResolver(vehicleFormSchema),
    changes: ['vehicles', 'drivers'],
    toFormValues: toVehicleFormValues,
    loadRecord: getVehicle,
    saveRecord: saveVehicle,
    onSaved(savedVehicle) {
      queryClient.setQueryData(getVehicleQueryKey(savedVehicle.id), savedVehicle);
      showToast(t('form.saved', {rego: savedVehicle.rego}));
      navigation.popTo('VehicleDetail', {vehicleId: savedVehicle.id});
    },
  });
}
