import {isEqual} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import type {Route} from '@/shared/api/generated/api.schemas';
import {updateRoute} from '@/shared/api/generated/routes';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {DateTimeField} from '@/shared/ui/inputs/DateTimeField';
import {Screen} from '@/shared/ui/layout/Screen';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {toCrewIds, type Crew} from '../model/crew';
import {getRouteSubtitle} from '../model/describeRoute';
import {useRouteSubmission} from '../model/useRouteSubmission';
import {CrewFields} from './CrewFields';

interface EditRouteFormProps {
  /** The form keeps this version, so a colleague's edit causes a conflict. */
  initialRoute: Route;
  onReloaded: () => void;
}

export function EditRouteForm({initialRoute, onReloaded}: EditRouteFormProps): ReactElement {
  const {t} = useTranslation('routes');
  const [route] = useState(initialRoute);
  const [crew, setCrew] = useState<Crew>(route);
  const [startTime, setStartTime] = useState(route.startTime);
  const hasChanges = startTime !== route.startTime || !isEqual(toCrewIds(crew), toCrewIds(route));
  const {error, isSaving, submitEdit, reloadRoute} = useRouteSubmission(route.id, hasChanges);

  function saveRoute(): void {
    const input = {...toCrewIds(crew), startTime, updatedAt: route.updatedAt};
    submitEdit(
      () =>
        sendWithCapacityCheck(overrideCapacity =>
          updateRoute(route.id, {...input, overrideCapacity}),
        ),
      t('form.saved'),
    );
  }

  return (
    <Screen
      leading="close"
      title={t('form.editTitle')}
      subtitle={getRouteSubtitle(route)}
      footer={
        <>
          <ErrorNotice error={error} onReload={() => void reloadRoute().then(onReloaded)} />
          <Button
            label={t('form.save')}
            isDisabled={!hasChanges}
            isLoading={isSaving}
            onPress={saveRoute}
          />
        </>
      }>
      <ScrollContent>
        <Card>
          <CardHeader title={t('form.crew')} />
          <CrewFields crew={crew} driverHint={t('form.driverHint')} onChange={setCrew} />
        </Card>
        <Card>
          <CardHeader title={t('form.departure')} />
          <DateTimeField
            mode="time"
            label={t('form.startTime')}
            hint={t('form.startTimeHint')}
            value={startTime}
            onChange={setStartTime}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
