/** 11:00 on Tuesday 12 January 2027 in Sydney. */
export const NOW = new Date('2027-01-12T00:00:00Z');
export const TODAY = '2027-01-12';

export function createFakeClock() {
  let now = NOW;
  return {
    now: () => now,
    set(instant: Date | string) {
      now = new Date(instant);
    },
    advanceMinutes(minuteCount: number) {
      now = new Date(now.getTime() + minuteCount * 60_000);
    },
  };
}
