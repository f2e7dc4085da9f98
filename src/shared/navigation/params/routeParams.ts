export type RoutesTabParams = {date?: string} | undefined;

export type RouteParams = {
  RouteEditor: {routeId: string};
};
