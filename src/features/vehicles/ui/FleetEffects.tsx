export function FleetEffects(): null {
  return null;
}
