import {useEffect, useMemo, useState} from 'react';
import type {RouteStop} from '@/shared/api/generated/api.schemas';

const BATCH_SIZE = 12;
const BATCH_INTERVAL_MS = 50;

/**
 * Returns a prefix of `stops` that grows in batches, so that touches are handled between them.
 * The sortable list is not virtualised, and mounts new rows in one synchronous render.
 */
export function useMountedStops(stops: RouteStop[]): RouteStop[] {
  const [rowLimit, setRowLimit] = useState(BATCH_SIZE);

  useEffect(() => {
    if (rowLimit >= stops.length) {
      return;
    }
    const timer = setTimeout(() => setRowLimit(rowLimit + BATCH_SIZE), BATCH_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [rowLimit, stops.length]);

  return useMemo(() => stops.slice(0, rowLimit), [stops, rowLimit]);
}
