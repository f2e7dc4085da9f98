import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RouteIcon from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {MenuSheet} from '@/shared/ui/sheets/MenuSheet';
import {getRouteTitle} from '../model/describeRoute';
import {useDeleteRoute} from '../model/useDeleteRoute';
import {RouteDriverSheet} from './RouteDriverSheet';

interface RouteMenuSheetProps {
  route: Route;
  isVisible: boolean;
  onClose: () => void;
}

export function RouteMenuSheet({route, ...sheetProps}: RouteMenuSheetProps): ReactElement {
  const {t} = useTranslation('routes');
  const navigation = useAppNavigation();
  const {id: routeId, date, vehicle, jockey, startTime} = route;
  const confirmDeletion = useDeleteRoute(routeId);
  const driverSheet = useDisclosure();
  return (
    <>
      <MenuSheet
        {...sheetProps}
        icon={RouteIcon}
        title={getRouteTitle(route)}
        subtitle={joinParts(
          vehicle?.rego,
          jockey && t('jockeyName', {name: jockey.name}),
          t('status.starts', {startTime}),
        )}
        actions={[
          route.driverId !== null && {
            label: t('editor.changeDriver'),
            description: t('editor.changeDriverDescription'),
            icon: UserRound,
            onPress: driverSheet.open,
          },
          {
            label: t('form.editTitle'),
            description: t('editor.editDescription'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditRoute', {routeId}),
          },
          {
            label: t('editor.addBookings'),
            description: t('editor.addBookingsDescription'),
            icon: ListPlus,
            onPress: () => navigation.navigate('AddRouteBookings', {routeId, date}),
          },
          {
            label: t('deletion.action'),
            description: t('deletion.description'),
            icon: Trash,
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
      <RouteDriverSheet route={route} sheet={driverSheet} />
    </>
  );
}
