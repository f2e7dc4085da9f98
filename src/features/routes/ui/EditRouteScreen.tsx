import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {EditRouteForm} from './EditRouteForm';
import {RouteLoader} from './RouteLoader';

export function EditRouteScreen({route: {params}}: ScreenProps<'EditRoute'>): ReactElement {
  const {t} = useTranslation('routes');
  const [reloadCount, setReloadCount] = useState(0);
  return (
    <RouteLoader
      routeId={params.routeId}
      title={t('form.editTitle')}
      skeleton={<SectionsSkeleton />}>
      {route => (
        <EditRouteForm
          key={reloadCount}
          initialRoute={route}
          onReloaded={() => setReloadCount(count => count + 1)}
        />
      )}
    </RouteLoader>
  );
}
