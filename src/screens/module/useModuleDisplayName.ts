import { useAppStore } from '../../hooks/useAppStore';

/** The open module's title or, without one, the name that the Library shows for it. */
export function useModuleDisplayName(): string {
  const moduleId = useAppStore('document', (document) => document.moduleId);
  const title = useAppStore('document', ({ module }) => module.name.trim());
  return useAppStore(
    'library',
    ({ entries }) => title || (entries.find(({ id }) => id === moduleId)?.displayName ?? ''),
  );
}
