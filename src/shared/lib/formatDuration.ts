/** Formats as 18 min, 2 h or 1 h 5 min. */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
