export const routes = {} as const;

export const routeErrors = {
  booking_already_routed: 'A booking is already on a route.',
  booking_not_routable: 'A finished or cancelled booking can’t go on a route.',
  booking_on_other_date: 'A route can only take bookings for its own day.',
  crew_member_unavailable: 'That driver has been removed. Choose another.',
  jockey_is_driver: 'The jockey can’t also be the driver.',
  pickup_after_dropoff: 'A pickup must come before its drop-off.',
  route_in_progress: 'This run is under way, so it needs a driver.',
  route_too_large: 'A route takes at most 200 bookings and 400 stops.',
  stop_finished: 'That stop is already done.',
  stop_needs_toll: 'A stop can’t be reached without a toll road.',
  stop_unreachable: 'No road reaches one of the stops. Check its address.',
  stop_window_too_short: 'End at least 30 minutes after the start',
  warehouse_address_missing: 'An administrator needs to add the depot in Company details first.',
} as const;
