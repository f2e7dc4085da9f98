import type {Route, RouteCrewMember} from '@/shared/api/generated/api.schemas';

export type Crew = Pick<Route, 'driver' | 'jockey'>;

/** A jockey who becomes the driver stops being the jockey. */
export function replaceDriver({jockey}: Crew, driver: RouteCrewMember | null): Crew {
  return {driver, jockey: jockey?.id === driver?.id ? null : jockey};
}

export function toCrewIds({driver, jockey}: Crew): Pick<Route, 'driverId' | 'jockeyId'> {
  return {driverId: driver?.id ?? null, jockeyId: jockey?.id ?? null};
}
