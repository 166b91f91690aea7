import { ROOT_PATH } from '../../services/retro/remotePaths';
import type { RetroData } from '../../store/retro/RetroState';

export type TreeNode = { path: string; depth: number; isExpanded: boolean };

/** Returns the visible directories in display order. */
export function getTreeNodes(
  listings: RetroData['listings'],
  expandedPaths: readonly string[],
): TreeNode[] {
  const nodes: TreeNode[] = [];
  function appendChildren(directoryPath: string, depth: number): void {
    for (const { path, type } of listings[directoryPath] ?? []) {
      if (type !== 'directory') continue;
      const isExpanded = expandedPaths.includes(path);
      nodes.push({ path, depth, isExpanded });
      if (isExpanded) appendChildren(path, depth + 1);
    }
  }
  appendChildren(ROOT_PATH, 0);
  return nodes;
}
