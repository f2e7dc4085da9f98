import ListPlus from 'lucide-react-native/icons/list-plus';
import RouteIcon from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {MenuSheet} from '@/shared/ui/sheets/MenuSheet';
import {getRouteTitle} from '../model/describeRoute';
import {useDeleteRoute} from '../model/useDeleteRoute';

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
  return (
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
        {
          label: t('form.editTitle'),
          description: t('editor.editDescription'),
          icon: UsersRound,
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
  );
}
