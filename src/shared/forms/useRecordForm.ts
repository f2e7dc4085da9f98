import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../api/getErrorMessage';
import type {Resource} from '../api/queryClient';
import {useServices} from '../services/useServices';
import {showErrorToast, showToast} from '../ui/feedback/toastStore';
import {applyFieldErrors} from './applyFieldErrors';
import {useDiscardGuard} from './useDiscardGuard';
import {useRetryableCreate} from './useRetryableCreate';

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

interface RecordFormOptions<Saved, Values extends FieldValues> {
  /** Undefined for a new record. */
  initialRecord: Saved | undefined;
  /** Its schema can read `$isNewRecord`. */
  resolver: Resolver<Values>;
  /** The resources that a save invalidates. */
  changes?: Resource[];
  toFormValues: (record: Saved | undefined) => Values;
  loadRecord: (id: string) => Promise<Saved>;
  /** Resolves to false to cancel the save. */
  confirmSave?: (values: Values) => Promise<boolean>;
  /** A new record has no `updatedAt`, and keeps its `id` across retries. */
  saveRecord: (values: Values, id: string, updatedAt: string | undefined) => Promise<Saved>;
  /** Not called if the screen was closed during the save. */
  onSaved: (record: Saved) => void;
  /** Called with the fields that the schema or the server rejected. */
  onInvalid?: (fieldNames: string[]) => void;
}

export interface RecordForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** A failure that no field shows. */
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
  changes,
  toFormValues,
  loadRecord,
  confirmSave,
  saveRecord,
  onSaved,
  onInvalid,
}: RecordFormOptions<Saved, Values>): RecordForm<Values> {
  const {t} = useTranslation();
  const {createId} = useServices();
  const createRecord = useRetryableCreate();
  const [id] = useState(() => initialRecord?.id ?? createId());
  const [loadedVersion, setLoadedVersion] = useState(initialRecord?.updatedAt);
  const form = useForm<Values>({
    mode: 'onTouched',
    defaultValues: toFormValues(initialRecord) as DefaultValues<Values>,
    context: {isNewRecord: !initialRecord},
    resolver,
  });
  const {allowLeaving} = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const mutation = useMutation({
    mutationFn: (values: Values) =>
      loadedVersion
        ? saveRecord(values, id, loadedVersion)
        : createRecord(updatedAt => saveRecord(values, id, updatedAt)),
    meta: {changes},
  });

  function showFieldErrors(error: Error): void {
    const fieldNames = applyFieldErrors(form, error);
    onInvalid?.(fieldNames);
    const explainingField = fieldNames.find(
      name => form.getFieldState(name).error?.message === getErrorMessage(error),
    );
    if (explainingField) {
      form.setFocus(explainingField);
      mutation.reset();
    }
  }

  async function saveValues(values: Values): Promise<void> {
    if (confirmSave && !(await confirmSave(values))) {
      return;
    }
    mutation.mutate(values, {
      onSuccess(record) {
        allowLeaving();
        onSaved(record);
      },
      onError: showFieldErrors,
    });
  }

  async function reloadRecord(): Promise<void> {
    const record = await loadRecord(id);
    form.reset(toFormValues(record), {keepDirtyValues: true});
    setLoadedVersion(record.updatedAt);
    mutation.reset();
    showToast(t('reloaded'));
  }

  return {
    form,
    error: mutation.error,
    isSaving: mutation.isPending,
    submit: () => void form.handleSubmit(saveValues, errors => onInvalid?.(Object.keys(errors)))(),
    reload: () => void reloadRecord().catch(showErrorToast),
    allowLeaving,
  };
}
