import { useAppStore } from './useAppStore';
import { useIsModulePlaying } from './useIsModulePlaying';

/** False while the Library plays another module than the open one. */
export function useIsDocumentPlaying(): boolean {
  return useIsModulePlaying(useAppStore('document', (document) => document.moduleId));
}
