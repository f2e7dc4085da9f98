import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import {DriverPickerSheet} from '@/entities/driver/DriverPickerSheet';
import type {Route, RouteCrewMember} from '@/shared/api/generated/api.schemas';
import {updateRoute} from '@/shared/api/generated/routes';
import type {Disclosure} from '@/shared/lib/useDisclosure';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {replaceDriver, toCrewIds} from '../model/crew';
import {useRouteMutation} from '../model/useRouteMutation';

/** Saves the chosen driver at once. */
export function RouteDriverSheet({route, sheet}: {route: Route; sheet: Disclosure}): ReactElement {
  const {t} = useTranslation('routes');
  const {mutate} = useRouteMutation(route.id);

  function saveDriver(driver: RouteCrewMember | null): void {
    if (!driver || driver.id === route.driverId) {
      return;
    }
    const input = {...toCrewIds(replaceDriver(route, driver)), startTime: route.startTime};
    mutate(
      updatedAt =>
        sendWithCapacityCheck(overrideCapacity =>
          updateRoute(route.id, {...input, updatedAt, overrideCapacity}),
        ),
      {
        onSuccess: savedRoute =>
          savedRoute && showToast(t('form.driverSaved', {name: driver.name})),
        onError: showErrorToast,
      },
    );
  }

  return (
    <DriverPickerSheet
      isVisible={sheet.isOpen}
      onClose={sheet.close}
      title={t('editor.chooseDriver')}
      subtitle={t('form.driverHint')}
      selectedId={route.driverId}
      onSelect={saveDriver}
    />
  );
}
