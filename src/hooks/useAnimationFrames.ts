import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStableCallback } from './useStableCallback';

/** Calls `onFrame` on each animation frame while `isActive` and the screen is focused. */
export function useAnimationFrames(
  isActive: boolean,
  onFrame: () => void,
  minIntervalMs = 0,
): void {
  const isFocused = useIsFocused();
  const handleFrame = useStableCallback(onFrame);

  useEffect(() => {
    if (!isActive || !isFocused) return;
    let lastTimeMs = -Infinity;
    let requestId = requestAnimationFrame(function runFrame(timeMs) {
      requestId = requestAnimationFrame(runFrame);
      if (timeMs - lastTimeMs < minIntervalMs) return;
      lastTimeMs = timeMs;
      handleFrame();
    });
    return () => cancelAnimationFrame(requestId);
  }, [isActive, isFocused, minIntervalMs, handleFrame]);
}
