export type RoutesTabParams = {date?: string} | undefined;

export type RouteParams = {
  RouteEditor: {routeId: string};
  NewRoute: {date: string};
  EditRoute: {routeId: string};
  AddRouteBookings: {routeId: string; date: string};
  AddPickup: {routeId: string};
};
