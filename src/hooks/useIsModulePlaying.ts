import { useAppStore } from './useAppStore';

export function useIsModulePlaying(moduleId: string | null): boolean {
  return useAppStore(
    'playback',
    (playback) => playback.moduleId === moduleId && playback.status === 'playing',
  );
}
