import type {ReactElement} from 'react';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {usePlanSetup} from '../model/usePlanSetup';
import {PlanResultView} from './PlanResultView';
import {PlanSetupView} from './PlanSetupView';

export function DayPlanScreen({route}: ScreenProps<'DayPlan'>): ReactElement {
  const {date} = route.params;
  const setup = usePlanSetup(date);
  if (setup.planId === null) {
    return <PlanSetupView date={date} setup={setup} />;
  }
  return (
    <PlanResultView
      key={setup.planId}
      date={date}
      planId={setup.planId}
      onDiscard={setup.discardPlan}
      onRestart={setup.startPlan}
    />
  );
}
