import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateRoute} from '@/entities/route/useCreateRoute';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {toCrewIds, type Crew} from './crew';
import {useBookingPicker, type BookingPicker} from './useBookingPicker';

interface NewRouteForm {
  crew: Crew;
  setCrew: (crew: Crew) => void;
  picker: BookingPicker;
  error: Error | null;
  isSaving: boolean;
  submitForm: () => void;
}

export function useNewRouteForm(date: string): NewRouteForm {
  const {t} = useTranslation('routes');
  const navigation = useAppNavigation();
  const {createId} = useServices();
  const [id] = useState(() => createId());
  const [crew, setCrew] = useState<Crew>({driver: null, jockey: null});
  const picker = useBookingPicker(date);
  const input = {id, date, bookingIds: picker.selectedIds, ...toCrewIds(crew)};
  const {allowLeaving} = useDiscardGuard(
    picker.selectedIds.length > 0 || crew.driver !== null || crew.jockey !== null,
  );
  const {mutate, error, isPending} = useCreateRoute(route => {
    allowLeaving();
    navigation.replace('RouteEditor', {routeId: route.id});
    showToast(t('form.created'));
  });

  return {
    crew,
    setCrew,
    picker,
    error,
    isSaving: isPending,
    submitForm: () => mutate(input),
  };
}
