import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {RouteEditorSkeleton} from './RouteEditorSkeleton';
import {RouteEditorView} from './RouteEditorView';
import {RouteLoader} from './RouteLoader';

export function RouteEditorScreen({route: {params}}: ScreenProps<'RouteEditor'>): ReactElement {
  const {t} = useTranslation('routes');
  return (
    <RouteLoader
      routeId={params.routeId}
      title={t('editor.title')}
      skeleton={<RouteEditorSkeleton />}>
      {(route, dataUpdatedAt) => (
        <RouteEditorView
          key={route.id}
          route={route}
          initialBookingId={params.bookingId}
          dataUpdatedAt={dataUpdatedAt}
        />
      )}
    </RouteLoader>
  );
}
