import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Button} from '../ui/buttons/Button';
import {ErrorNotice} from '../ui/feedback/ErrorNotice';
import type {RecordForm} from './useRecordForm';

interface RecordFormFooterProps {
  submitLabel: string;
  state: Omit<RecordForm<FieldValues>, 'form'>;
}

export function RecordFormFooter({submitLabel, state}: RecordFormFooterProps): ReactElement {
  return (
    <>
      <ErrorNotice error={state.error} onReload={state.reload} />
      <Button label={submitLabel} isLoading={state.isSaving} onPress={state.submit} />
    </>
  );
}
