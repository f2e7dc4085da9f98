import type {ReactElement, ReactNode} from 'react';
import {useRoute} from '@/entities/route/useRoute';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {Route} from '@/shared/api/generated/api.schemas';
import {LoadFailure} from '@/shared/ui/feedback/LoadFailure';
import {Screen} from '@/shared/ui/layout/Screen';

interface RouteLoaderProps {
  routeId: string;
  /** Of the screen that shows the skeleton or failure. */
  title: string;
  skeleton: ReactNode;
  /** Renders the whole screen once the route is loaded. */
  children: (route: Route, dataUpdatedAt: number) => ReactElement;
}

export function RouteLoader({routeId, title, skeleton, children}: RouteLoaderProps): ReactElement {
  const {data: route, error, dataUpdatedAt, refetch} = useRoute(routeId);
  if (route && !hasErrorCode(error, 'not_found')) {
    return children(route, dataUpdatedAt);
  }
  return (
    <Screen title={title}>
      {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : skeleton}
    </Screen>
  );
}
