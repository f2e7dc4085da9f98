import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {object} from 'yup';
import type {Route, RouteStop, SmsDraft, SmsResult} from '@/shared/api/generated/api.schemas';
import {sendRouteSms} from '@/shared/api/generated/sms';
import {createTextRule, requireValue} from '@/shared/forms/fieldRules';
import {i18n} from '@/shared/i18n/i18n';
import {joinParts} from '@/shared/lib/text';
import {useServices} from '@/shared/services/useServices';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {getSmsLogQueryKey} from './useRouteSmsStatuses';

export const MAX_SMS_BODY_LENGTH = 480;

const smsFormSchema = object({
  body: requireValue(createTextRule(MAX_SMS_BODY_LENGTH), i18n.t('sms:messageRequired')),
});

interface SmsForm {
  form: UseFormReturn<{body: string}>;
  error: Error | null;
  isSending: boolean;
  clearError: () => void;
  submit: () => void;
}

function showResultToast(results: SmsResult[]): void {
  const count = results.filter(({status}) => status === 'queued' || status === 'sent').length;
  const failedCount = results.filter(({status}) => status === 'failed').length;
  showToast(
    joinParts(
      i18n.t('sms:sending', {count}),
      failedCount > 0 && i18n.t('sms:failedCount', {count: failedCount}),
    ),
    {isError: count === 0},
  );
}

function getDefaultBody(stops: RouteStop[]): string {
  const areAllLate =
    stops.length > 0 && stops.every(stop => !stop.isFinished && stop.lateMinutes > 0);
  return i18n.t(`sms:templates.${areAllLate ? 'runningLate' : 'onTheWay'}.body`);
}

/** The body is kept until it is sent, so dismissing the sheet loses no text. */
export function useSmsForm(
  {id: routeId, stops}: Route,
  stopIds: string[],
  onSent: () => void,
): SmsForm {
  const {createId} = useServices();
  const queryClient = useQueryClient();
  const [batchIdsByDraft] = useState(() => new Map<string, string>());
  const defaultBody = getDefaultBody(stops.filter(stop => stopIds.includes(stop.id)));
  const form = useForm<{body: string}>({
    defaultValues: {body: defaultBody},
    resolver: yupResolver(smsFormSchema),
  });

  // Another selection replaces the default body, but not one that the user chose or wrote.
  useEffect(() => {
    const isEdited = form.getValues('body') !== form.formState.defaultValues?.body;
    form.reset({body: defaultBody}, {keepValues: isEdited});
  }, [defaultBody, form]);

  /** A draft keeps its id until it succeeds, so a retry after a lost response texts nobody twice. */
  function getBatchId(draft: SmsDraft): string {
    const draftKey = JSON.stringify(draft);
    const batchId = batchIdsByDraft.get(draftKey) ?? createId();
    batchIdsByDraft.set(draftKey, batchId);
    return batchId;
  }

  const mutation = useMutation({
    mutationFn: (draft: SmsDraft) => sendRouteSms(routeId, {...draft, id: getBatchId(draft)}),
    onSuccess({items}) {
      void queryClient.invalidateQueries({queryKey: getSmsLogQueryKey(routeId)});
      batchIdsByDraft.clear();
      form.reset();
      showResultToast(items);
      onSent();
    },
  });

  return {
    form,
    error: mutation.error,
    isSending: mutation.isPending,
    clearError: mutation.reset,
    submit: () => void form.handleSubmit(({body}) => mutation.mutate({stopIds, body}))(),
  };
}
