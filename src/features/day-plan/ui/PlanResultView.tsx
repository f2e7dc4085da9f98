import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '@/shared/lib/formatDate';
import {Button} from '@/shared/ui/buttons/Button';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {Screen} from '@/shared/ui/layout/Screen';
import {useDayPlan} from '../model/useDayPlan';
import {PlanFailure} from './PlanFailure';
import {PlanPreviewView} from './PlanPreviewView';
import {PlanProgress} from './PlanProgress';

interface PlanResultViewProps {
  date: string;
  planId: string;
  onDiscard: () => void;
  onRestart: () => void;
}

export function PlanResultView({
  date,
  planId,
  onDiscard,
  onRestart,
}: PlanResultViewProps): ReactElement {
  const {t} = useTranslation(['dayPlan', 'common']);
  const planQuery = useDayPlan(planId);
  if (planQuery.data?.preview) {
    return (
      <PlanPreviewView
        planId={planId}
        preview={planQuery.data.preview}
        onDiscard={onDiscard}
        onRestart={onRestart}
      />
    );
  }
  return (
    <Screen
      leading="close"
      title={t('title')}
      subtitle={formatDate(date, 'long')}
      footer={
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={onDiscard} />
      }>
      <QueryView query={planQuery} skeleton={<PlanProgress progress={0} />}>
        {({errorCode, progress}) =>
          errorCode ? (
            <PlanFailure errorCode={errorCode} onRetry={onRestart} />
          ) : (
            <PlanProgress progress={progress} />
          )
        }
      </QueryView>
    </Screen>
  );
}
