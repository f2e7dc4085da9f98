import {useMutation} from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {retireVehicle} from '@/shared/api/generated/vehicles';
import {Button} from '@/shared/ui/buttons/Button';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';

interface RetireVehicleButtonProps {
  vehicle: Vehicle;
  onRetired: () => void;
}

export function RetireVehicleButton({
  vehicle: {id, rego},
  onRetired,
}: RetireVehicleButtonProps): ReactElement {
  const {t} = useTranslation('vehicles');
  const mutation = useMutation({
    mutationFn: () => retireVehicle(id),
    meta: {changes: ['vehicles', 'drivers']},
    onSuccess() {
      showToast(t('retire.done', {rego}));
      onRetired();
    },
    onError: showErrorToast,
  });

  async function confirmRetirement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('retire.title', {rego}),
      message: t('retire.message'),
      confirmLabel: t('retire.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  }

  return (
    <Button
      variant="dangerSecondary"
      icon={Archive}
      label={t('retire.action')}
      isLoading={mutation.isPending}
      onPress={() => void confirmRetirement()}
    />
  );
}
