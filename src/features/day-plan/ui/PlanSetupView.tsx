import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '@/shared/lib/formatDate';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import type {PlanSetup} from '../model/usePlanSetup';
import {VehicleChoice} from './VehicleChoice';

export function PlanSetupView({date, setup}: {date: string; setup: PlanSetup}): ReactElement {
  const {t} = useTranslation('dayPlan');
  const {optionsQuery, selectedIds} = setup;
  const canPlan = Boolean(optionsQuery.data?.bookingCount && optionsQuery.data.vehicles.length);
  const footer = (
    <>
      <ErrorNotice error={setup.startError} />
      <Button
        icon={WandSparkles}
        label={t('setup.start', {count: selectedIds.length})}
        isDisabled={selectedIds.length === 0}
        isLoading={setup.isStarting}
        onPress={setup.startPlan}
      />
    </>
  );
  return (
    <Screen
      leading="close"
      title={t('title')}
      subtitle={formatDate(date, 'long')}
      dataUpdatedAt={optionsQuery.dataUpdatedAt}
      footer={canPlan && footer}>
      <QueryView query={optionsQuery} skeleton={<RowsSkeleton />}>
        {options => <VehicleChoice options={options} setup={setup} />}
      </QueryView>
    </Screen>
  );
}
