import { z } from 'zod';

import type { ModuleSummary } from '../../core/library/LibraryEntry';
import { CHANNEL_COUNTS } from '../../core/mod-format/Module';
import { parseJson } from '../parseJson';
import type { AtomicFileStorage } from './AtomicFileStorage';
import { INDEX_PATH } from './storageLayout';

/** Increment it when summaries are computed differently: any other version is rebuilt. */
const FORMAT_VERSION = 1;

const SUMMARY_SCHEMA: z.ZodType<ModuleSummary> = z.object({
  name: z.string(),
  channelCount: z.literal(CHANNEL_COUNTS),
  patternCount: z.number(),
  bpm: z.number(),
  durationSeconds: z.number(),
  searchText: z.string(),
  cover: z.object({ hue: z.number(), levels: z.string() }),
});

const RECORD_SCHEMA = z.object({
  moduleId: z.string(),
  size: z.number(),
  modifiedAtMs: z.number(),
  /** Null for a file that is not a supported module. */
  summary: SUMMARY_SCHEMA.nullable(),
});

const INDEX_SCHEMA = z.object({
  version: z.literal(FORMAT_VERSION),
  records: z.array(RECORD_SCHEMA),
});

/** A summary, with the size and modification time of the file that it was made from. */
export type IndexRecord = z.infer<typeof RECORD_SCHEMA>;

/** A cache of module summaries. Whatever it lacks, the next scan rebuilds from the files. */
export class LibraryIndex {
  private readonly records = new Map<string, IndexRecord>();
  private loading: Promise<void> | undefined;
  private hasUnwrittenChanges = false;

  constructor(private readonly files: AtomicFileStorage) {}

  /** Reads the file once. An unreadable or damaged index is empty. */
  loadRecords(): Promise<void> {
    return (this.loading ??= this.readRecords());
  }

  getRecord(moduleId: string): IndexRecord | undefined {
    return this.records.get(moduleId);
  }

  setRecord(record: IndexRecord): void {
    this.records.set(record.moduleId, record);
    this.hasUnwrittenChanges = true;
  }

  deleteRecord(moduleId: string): void {
    if (this.records.delete(moduleId)) this.hasUnwrittenChanges = true;
  }

  /** Writes the records of `moduleIds`, if any record has changed. */
  async writeRecords(moduleIds: readonly string[]): Promise<void> {
    if (!this.hasUnwrittenChanges) return;
    this.hasUnwrittenChanges = false;
    const records = moduleIds.flatMap((moduleId) => this.records.get(moduleId) ?? []);
    try {
      await this.files.writeFile(INDEX_PATH, JSON.stringify({ version: FORMAT_VERSION, records }));
    } catch {
      // The Library must open on a full disk, so that the user can delete modules.
      this.hasUnwrittenChanges = true;
    }
  }

  private async readRecords(): Promise<void> {
    const json = await this.files.readText(INDEX_PATH).catch(() => null);
    for (const record of parseJson(json, INDEX_SCHEMA)?.records ?? []) {
      this.records.set(record.moduleId, record);
    }
  }
}
