import { useAppStore } from '../../hooks/useAppStore';

export function useIsModulePlaying(moduleId: string): boolean {
  return useAppStore(
    'playback',
    (playback) => playback.moduleId === moduleId && playback.status === 'playing',
  );
}
