import {useMutation} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RateCard} from '@/shared/api/generated/api.schemas';
import {deleteRateCard} from '@/shared/api/generated/rate-cards';
import {Button} from '@/shared/ui/buttons/Button';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';

interface DeleteRateCardButtonProps {
  rateCard: RateCard;
  onDeleted: () => void;
}

export function DeleteRateCardButton({
  rateCard,
  onDeleted,
}: DeleteRateCardButtonProps): ReactElement {
  const {t} = useTranslation('rateCards');
  const deletion = useMutation({
    mutationFn: () => deleteRateCard(rateCard.id),
    onSuccess: () => showToast(t('deletion.done')),
    onError: showErrorToast,
    meta: {changes: ['rateCards']},
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', {name: rateCard.name}),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {onSuccess: onDeleted});
    }
  }

  return (
    <Button
      variant="dangerSecondary"
      icon={Trash}
      label={t('deletion.action')}
      isLoading={deletion.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
