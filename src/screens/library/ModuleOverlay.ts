import type { LibraryEntry } from '../../core/library/LibraryEntry';
import type { Module } from '../../core/mod-format/Module';
import type { Backup } from '../../services/storage/ModuleBackups';

/** The menu of a module, or a sheet or dialog that the menu leads to. */
export type ModuleOverlay = { entry: LibraryEntry } & (
  | { kind: 'menu' | 'rename' | 'delete' }
  | { kind: 'share'; module: Module }
  | { kind: 'backups'; backups: readonly Backup[] }
);
