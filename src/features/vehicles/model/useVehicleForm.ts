import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {createVehicle, getVehicle, updateVehicle} from '@/shared/api/generated/vehicles';
import {applyFieldErrors} from '@/shared/forms/applyFieldErrors';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {
  toVehicleFormValues,
  toVehicleInput,
  vehicleFormSchema,
  type VehicleFormValues,
} from './vehicleForm';
import {getVehicleQueryKey} from './vehicleQueries';

interface VehicleFormState {
  form: UseFormReturn<VehicleFormValues>;
  /** A failure that belongs to no field. */
  error: Error | null;
  isSaving: boolean;
  saveVehicle: () => void;
  reloadVehicle: () => void;
  allowLeaving: () => void;
}

/** Edits `vehicle`, or adds one if it is undefined. */
export function useVehicleForm(vehicle: Vehicle | undefined): VehicleFormState {
  const {t} = useTranslation('vehicles');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const {createId} = useServices();
  const [id] = useState(() => vehicle?.id ?? createId());
  // The version that the fields were filled from, which a background refetch must not advance.
  const [updatedAt, setUpdatedAt] = useState(vehicle?.updatedAt);
  const [error, setError] = useState<Error | null>(null);
  const form = useForm({
    defaultValues: toVehicleFormValues(vehicle),
    resolver: yupResolver(vehicleFormSchema),
  });
  const {allowLeaving} = useDiscardGuard(form.formState.isDirty);

  const saveMutation = useMutation({
    mutationFn: (values: VehicleFormValues) =>
      updatedAt
        ? updateVehicle(id, {...toVehicleInput(values), updatedAt})
        : createVehicle({...toVehicleInput(values), id}),
    meta: {changes: ['vehicles', 'drivers']},
    onMutate: () => setError(null),
    onSuccess(savedVehicle) {
      queryClient.setQueryData(getVehicleQueryKey(id), savedVehicle);
      showToast(t('form.saved', {rego: savedVehicle.rego}));
      allowLeaving();
      navigation.popTo('VehicleDetail', {vehicleId: id});
    },
    onError: saveError => setError(applyFieldErrors(form, saveError).length > 0 ? null : saveError),
  });

  const reloadMutation = useMutation({
    mutationFn: () => getVehicle(id),
    onSuccess(currentVehicle) {
      form.reset(toVehicleFormValues(currentVehicle));
      setUpdatedAt(currentVehicle.updatedAt);
      setError(null);
    },
    onError: showErrorToast,
  });

  return {
    form,
    error,
    isSaving: saveMutation.isPending,
    saveVehicle: () => void form.handleSubmit(values => saveMutation.mutate(values))(),
    reloadVehicle: () => reloadMutation.mutate(),
    allowLeaving,
  };
}
