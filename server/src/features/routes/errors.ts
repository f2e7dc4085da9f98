import {z} from 'zod';
import {defineErrors} from '../../http/ApiError.ts';

export const routeErrors = defineErrors({
  booking_already_routed: 422,
  booking_not_routable: 422,
  booking_on_other_date: 422,
  crew_member_unavailable: 422,
  jockey_is_driver: 422,
  pickup_after_dropoff: 422,
  route_in_progress: 422,
  route_too_large: 422,
  stop_finished: 422,
  stop_needs_toll: 422,
  stop_unreachable: 422,
  warehouse_address_missing: 422,
});

export const routeProblemSchema = z
  .object({
    subject: z.string().meta({description: 'The booking reference or address that was refused'}),
  })
  .meta({id: 'RouteProblem'});
