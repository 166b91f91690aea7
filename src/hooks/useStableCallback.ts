import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function of constant identity that calls the latest `callback`. React 19.2's
 * `useEffectEvent` is no substitute: inside a `memo` component it keeps its first callback.
 */
export function useStableCallback<Parameters extends unknown[], Result>(
  callback: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...parameters) => latestCallback.current(...parameters), []);
}
