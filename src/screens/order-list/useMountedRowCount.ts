import { useEffect, useState } from 'react';

const BATCH_ROW_COUNT = 20;
const BATCH_INTERVAL_MS = 20;

/**
 * Returns a count that grows to `rowCount` in batches, except while `isPaused`. Mounting 128
 * sortable rows in one commit could block the JavaScript thread until the audio queue is empty.
 */
export function useMountedRowCount(rowCount: number, isPaused: boolean): number {
  const [maxRowCount, setMaxRowCount] = useState(BATCH_ROW_COUNT);

  useEffect(() => {
    if (isPaused || maxRowCount >= rowCount) return;
    const timeout = setTimeout(
      () => setMaxRowCount(maxRowCount + BATCH_ROW_COUNT),
      BATCH_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [isPaused, maxRowCount, rowCount]);

  return Math.min(maxRowCount, rowCount);
}
