import { z } from 'zod';

import { CHANNEL_COUNTS } from '../../core/mod-format/Module';
import type { KeyValueStorage } from '../../services/system/KeyValueStorage';
import { StoredRecord } from '../../services/system/StoredRecord';

export const THEME_NAMES = ['phosphor', 'workbench', 'mono', 'paper'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const MIN_GRID_ZOOM = 0.7;
export const MAX_GRID_ZOOM = 2;

const SETTINGS_SCHEMA = z.object({
  themeName: z.enum(THEME_NAMES).catch('phosphor'),
  followsSystemTheme: z.boolean().catch(false),
  defaultChannelCount: z.literal(CHANNEL_COUNTS).catch(4),
  keyboardLayout: z.enum(['tablet', 'protracker']).catch('tablet'),
  shadowRows: z.boolean().catch(true),
  gridZoom: z.number().min(MIN_GRID_ZOOM).max(MAX_GRID_ZOOM).catch(1),
  isDockCollapsed: z.boolean().catch(false),
  soundModel: z.enum(['a500', 'a1200', 'linear']).catch('a1200'),
  /** 0 is mono; 1 separates the channels completely, as the Amiga does. */
  stereoWidth: z.number().min(0).max(1).catch(0.5),
  cloudSync: z.boolean().catch(false),
  backupEnabled: z.boolean().catch(true),
  midiIn: z.string().nullable().catch(null),
  midiOut: z.string().nullable().catch(null),
  /** The channel that MIDI input listens to; null is every channel. */
  midiInChannel: z.int().min(1).max(16).nullable().catch(null),
  /** The output channel of the first track. */
  midiChannel: z.int().min(1).max(16).catch(1),
  midiVelocityEnabled: z.boolean().catch(false),
  linkEnabled: z.boolean().catch(false),
  linkStartStopEnabled: z.boolean().catch(false),
  linkAudioEnabled: z.boolean().catch(false),
  interAppEnabled: z.boolean().catch(false),
});

export type Settings = z.infer<typeof SETTINGS_SCHEMA>;

export function createSettingsRecord(storage: KeyValueStorage): StoredRecord<Settings> {
  return new StoredRecord(storage, 'settings', SETTINGS_SCHEMA);
}
