import {toInstant} from '@/shared/lib/businessTime';

const MIN_WINDOW_MINUTES = 30;

export const WINDOW_PRESETS = {
  morning: {windowStart: '08:00', windowEnd: '12:00'},
  afternoon: {windowStart: '12:00', windowEnd: '17:00'},
  allDay: {windowStart: '08:00', windowEnd: '17:00'},
};

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function isValidWindow(windowStart: string, windowEnd: string): boolean {
  return toMinuteOfDay(windowEnd) - toMinuteOfDay(windowStart) >= MIN_WINDOW_MINUTES;
}

export function hasWindowPassed(date: string, windowEnd: string): boolean {
  return Date.parse(toInstant(date, windowEnd)) < Date.now();
}
