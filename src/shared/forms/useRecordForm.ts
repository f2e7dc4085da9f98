import {useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import {useServices} from '../services/useServices';
import {showErrorToast} from '../ui/feedback/toastStore';
import {applyFieldErrors} from './applyFieldErrors';
import {useDiscardGuard} from './useDiscardGuard';

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

interface RecordFormOptions<Saved, Values extends FieldValues> {
  /** Undefined for a new record. */
  initialRecord: Saved | undefined;
  resolver: Resolver<Values>;
  toFormValues: (record: Saved | undefined) => Values;
  loadRecord: (id: string) => Promise<Saved>;
  /** A new record has no `updatedAt`, and keeps its `id` across retries. */
  saveRecord: (values: Values, id: string, updatedAt: string | undefined) => Promise<Saved>;
  onSaved: (record: Saved) => void;
}

export interface RecordForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  error: unknown;
  isSaving: boolean;
  submit: () => void;
  /** Loads the latest version after a conflict, and keeps the fields that the user changed. */
  reload: () => void;
  allowLeaving: () => void;
}

/** The form of a screen that creates or edits one record, with optimistic locking and a discard guard. */
export function useRecordForm<Saved extends VersionedRecord, Values extends FieldValues>({
  initialRecord,
  resolver,
  toFormValues,
  loadRecord,
  saveRecord,
  onSaved,
}: RecordFormOptions<Saved, Values>): RecordForm<Values> {
  const {createId} = useServices();
  const [id] = useState(() => initialRecord?.id ?? createId());
  const [updatedAt, setUpdatedAt] = useState(initialRecord?.updatedAt);
  const [error, setError] = useState<unknown>(null);
  const form = useForm<Values>({
    mode: 'onTouched',
    defaultValues: toFormValues(initialRecord) as DefaultValues<Values>,
    resolver,
  });
  const {dirtyFields, isSubmitting} = form.formState;
  const {allowLeaving} = useDiscardGuard(Object.keys(dirtyFields).length > 0);

  async function saveValues(values: Values): Promise<void> {
    setError(null);
    try {
      const record = await saveRecord(values, id, updatedAt);
      allowLeaving();
      onSaved(record);
    } catch (saveError) {
      applyFieldErrors(form, saveError);
      setError(saveError);
    }
  }

  async function reloadRecord(): Promise<void> {
    const record = await loadRecord(id);
    form.reset(toFormValues(record), {keepDirtyValues: true});
    setUpdatedAt(record.updatedAt);
    setError(null);
  }

  return {
    form,
    error,
    isSaving: isSubmitting,
    submit: () => void form.handleSubmit(saveValues)(),
    reload: () => void reloadRecord().catch(showErrorToast),
    allowLeaving,
  };
}
