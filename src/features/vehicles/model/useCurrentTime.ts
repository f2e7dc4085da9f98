import {useEffect, useState} from 'react';

/** Returns milliseconds since the epoch, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
}
