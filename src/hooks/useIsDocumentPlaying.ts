import { useAppStore } from './useAppStore';

/** False while the Library plays another module than the open one. */
export function useIsDocumentPlaying(): boolean {
  const moduleId = useAppStore('document', (document) => document.moduleId);
  return useAppStore(
    'playback',
    (playback) => playback.status === 'playing' && playback.moduleId === moduleId,
  );
}
