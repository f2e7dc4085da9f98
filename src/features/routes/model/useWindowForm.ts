import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoute} from '@/entities/route/useRoute';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {Route, StopWindowInput} from '@/shared/api/generated/api.schemas';
import {setStopWindow} from '@/shared/api/generated/routes';
import {getErrorMessage} from '@/shared/api/getErrorMessage';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {useRouteMutation} from './useRouteMutation';

const DEFAULT_WINDOW_END = '17:00';

interface WindowForm {
  values: StopWindowInput;
  windowError: string | undefined;
  saveError: Error | null;
  isSaving: boolean;
  changeValues: (changes: Partial<StopWindowInput>) => void;
  saveWindow: () => void;
  reloadWindow: () => void;
  closeForm: () => void;
}

/** The draft keeps the version at which it was started, so a colleague's edit causes a conflict. */
export function useWindowForm(route: Route, stopId: string, onClose: () => void): WindowForm {
  const {t} = useTranslation('routes');
  const {refetch} = useRoute(route.id);
  const {mutate, reset, error, isPending} = useRouteMutation(route.id);
  const [draft, setDraft] = useState<StopWindowInput | null>(null);
  const stop = route.stops.find(({id}) => id === stopId);
  const values = draft ?? {
    updatedAt: route.updatedAt,
    windowStart: stop?.windowStart ?? route.startTime,
    windowEnd: stop?.windowEnd ?? DEFAULT_WINDOW_END,
  };
  const isTooShort = hasErrorCode(error, 'window_too_short');

  function replaceDraft(nextDraft: StopWindowInput | null): void {
    setDraft(nextDraft);
    reset();
  }

  function closeForm(): void {
    onClose();
    replaceDraft(null);
  }

  function saveWindow(): void {
    mutate(() => setStopWindow(route.id, stopId, values), {
      onSuccess() {
        closeForm();
        showToast(t('window.saved'));
      },
    });
  }

  return {
    values,
    windowError: isTooShort ? getErrorMessage(error) : undefined,
    saveError: isTooShort ? null : error,
    isSaving: isPending,
    changeValues: changes => replaceDraft({...values, ...changes}),
    saveWindow,
    reloadWindow: () => void refetch().then(() => replaceDraft(null)),
    closeForm,
  };
}
