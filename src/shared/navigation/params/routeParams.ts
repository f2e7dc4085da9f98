export type RoutesTabParams = {date?: string} | undefined;

export type RouteParams = {
  /** Opens at the primary stop of `bookingId`. */
  RouteEditor: {routeId: string; bookingId?: string};
  NewRoute: {date: string};
  EditRoute: {routeId: string};
  AddRouteBookings: {routeId: string; date: string};
  AddPickup: {routeId: string};
};
