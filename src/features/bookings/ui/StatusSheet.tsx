import CircleDot from 'lucide-react-native/icons/circle-dot';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheetDiscardGuard} from '@/shared/forms/useSheetDiscardGuard';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {formatSubject} from '../model/bookingSummary';
import type {ActionSheetProps} from '../model/useBookingActions';
import {useStatusForm} from '../model/useStatusForm';
import {OutcomeFields} from './OutcomeFields';
import {StatusOptions} from './StatusOptions';

interface StatusSheetProps extends ActionSheetProps {
  isSelection: boolean;
  /** Called instead of saving the assigned status, which needs a driver. */
  onAssign: () => void;
}

export function StatusSheet({isSelection, onAssign, ...sheet}: StatusSheetProps): ReactElement {
  const {t} = useTranslation('bookings');
  const form = useStatusForm(sheet);
  const {status, failedNote} = form.draft;
  const hasUnsentNote =
    status === 'failed' && Boolean(failedNote?.trim()) && !form.mutation.isPending;
  const sheetControls = useSheetDiscardGuard(sheet, hasUnsentNote);

  return (
    <Sheet
      {...sheetControls}
      icon={CircleDot}
      title={t('status.title')}
      subtitle={formatSubject(sheet.bookings)}
      footer={
        <>
          <ErrorNotice error={form.mutation.error} />
          <Button
            label={t(status ? `status.submit.${status}` : 'status.choose')}
            isDisabled={!status}
            isLoading={form.mutation.isPending}
            onPress={status === 'assigned' ? onAssign : () => void form.submitDraft()}
          />
        </>
      }>
      {status === 'delivered' || status === 'failed' ? (
        <OutcomeFields status={status} form={form} />
      ) : (
        <StatusOptions
          bookings={sheet.bookings}
          isSelection={isSelection}
          selectedStatus={status}
          onSelect={nextStatus => form.updateDraft({status: nextStatus})}
        />
      )}
    </Sheet>
  );
}
