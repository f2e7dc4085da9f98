import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import type {DayPlan} from '@/shared/api/generated/api.schemas';
import {applyDayPlan} from '@/shared/api/generated/day-plans';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showToast} from '@/shared/ui/feedback/toastStore';

export function useApplyDayPlan(planId: string): UseMutationResult<DayPlan | null, Error, void> {
  const {t} = useTranslation('dayPlan');
  const navigation = useAppNavigation();
  return useMutation({
    mutationFn: () =>
      sendWithCapacityCheck(overrideCapacity => applyDayPlan(planId, {overrideCapacity})),
    meta: {changes: ['bookings', 'routes']},
    onSuccess(plan) {
      if (plan?.preview) {
        showToast(t('preview.created', {count: plan.preview.routes.length}));
        openTab(navigation, 'Routes', {date: plan.date});
      }
    },
  });
}
