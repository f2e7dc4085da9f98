import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getProblemExtensions} from '@/shared/api/ApiError';
import type {OutdatedPlanProblem} from '@/shared/api/generated/api.schemas';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Notice} from '@/shared/ui/feedback/Notice';
import {useApplyDayPlan} from '../model/useApplyDayPlan';

const MAX_NAMED_SUBJECT_COUNT = 12;

interface CreateRoutesActionProps {
  planId: string;
  routeCount: number;
  onRestart: () => void;
}

export function CreateRoutesAction({
  planId,
  routeCount,
  onRestart,
}: CreateRoutesActionProps): ReactElement {
  const {t} = useTranslation('dayPlan', {keyPrefix: 'preview'});
  const application = useApplyDayPlan(planId);
  const changedSubjects = getProblemExtensions<OutdatedPlanProblem>(
    application.error,
    'plan_outdated',
  )?.changedSubjects;

  if (changedSubjects) {
    const subjects = changedSubjects.slice(0, MAX_NAMED_SUBJECT_COUNT).join(', ');
    return (
      <>
        <Notice
          tone="danger"
          message={t(
            changedSubjects.length > MAX_NAMED_SUBJECT_COUNT ? 'outdatedMany' : 'outdated',
            {subjects},
          )}
        />
        <Button label={t('planAgain')} onPress={onRestart} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={application.error} />
      <Button
        label={t('create', {count: routeCount})}
        isLoading={application.isPending}
        onPress={application.mutate}
      />
    </>
  );
}
