import { z } from 'zod';

import { SerialQueue } from '../jobs/SerialQueue';
import { parseJson } from '../parseJson';
import type { AtomicFileStorage } from './AtomicFileStorage';
import type { CloudDirectory } from './CloudStorage';
import { CLOUD_LINKS_PATH } from './storageLayout';

const LINK_SCHEMA = z.object({
  moduleId: z.string(),
  directoryUri: z.string(),
  fileName: z.string(),
  /** CRC-32 of the cloud content that edits are based on; null until the module is opened. */
  baseChecksum: z.number().nullable(),
});

const RECORD_SCHEMA = z.object({
  version: z.literal(1),
  directory: z.object({ uri: z.string(), name: z.string() }).nullable(),
  links: z.array(LINK_SCHEMA),
});

/** Binds a module id to a cloud file. Without its link, a module's edits are a device module. */
export type CloudLink = z.infer<typeof LINK_SCHEMA>;
type CloudRecord = z.infer<typeof RECORD_SCHEMA>;

const EMPTY_RECORD: CloudRecord = { version: 1, directory: null, links: [] };

/** The chosen cloud directory and its links. Links into other directories are kept but inactive. */
export class CloudLinks {
  private readonly queue = new SerialQueue();
  private record: CloudRecord | null = null;

  constructor(
    private readonly files: AtomicFileStorage,
    private readonly isCloudSyncEnabled: () => boolean,
  ) {}

  async getDirectory(): Promise<CloudDirectory | null> {
    return (await this.getRecord()).directory;
  }

  /** Resolves to null while cloud sync is off. */
  async getActiveDirectory(): Promise<CloudDirectory | null> {
    return this.isCloudSyncEnabled() ? this.getDirectory() : null;
  }

  async getDirectoryLinks(directoryUri: string): Promise<CloudLink[]> {
    return (await this.getRecord()).links.filter((link) => link.directoryUri === directoryUri);
  }

  async getActiveLinks(): Promise<CloudLink[]> {
    const directory = await this.getActiveDirectory();
    return directory ? this.getDirectoryLinks(directory.uri) : [];
  }

  async findActiveLink(moduleId: string): Promise<CloudLink | undefined> {
    return (await this.getActiveLinks()).find((link) => link.moduleId === moduleId);
  }

  setDirectory(directory: CloudDirectory): Promise<void> {
    return this.updateRecord(() => ({ directory }));
  }

  addLinks(newLinks: readonly CloudLink[]): Promise<void> {
    return this.updateRecord(({ links }) => ({ links: mergeLinks(links, newLinks) }));
  }

  /** Does nothing when the module has no link. */
  updateLink(moduleId: string, changes: Partial<CloudLink>): Promise<void> {
    return this.updateRecord(({ links }) => {
      const link = links.find((candidate) => candidate.moduleId === moduleId);
      return link ? { links: mergeLinks(links, [{ ...link, ...changes }]) } : null;
    });
  }

  removeLink(moduleId: string): Promise<void> {
    return this.updateRecord(({ links }) => {
      const otherLinks = links.filter((link) => link.moduleId !== moduleId);
      return otherLinks.length < links.length ? { links: otherLinks } : null;
    });
  }

  private async getRecord(): Promise<CloudRecord> {
    if (this.record) return this.record;
    const json = await this.files.readText(CLOUD_LINKS_PATH);
    return (this.record ??= parseJson(json, RECORD_SCHEMA) ?? EMPTY_RECORD);
  }

  private updateRecord(
    getChanges: (record: CloudRecord) => Partial<CloudRecord> | null,
  ): Promise<void> {
    return this.queue.runTask(async () => {
      const record = await this.getRecord();
      const changes = getChanges(record);
      if (!changes) return;
      const updatedRecord = { ...record, ...changes };
      await this.files.writeFile(CLOUD_LINKS_PATH, JSON.stringify(updatedRecord));
      this.record = updatedRecord;
    });
  }
}

/** Each of `newLinks` replaces any link of the same module or to the same file. */
function mergeLinks(links: readonly CloudLink[], newLinks: readonly CloudLink[]): CloudLink[] {
  const getFileKey = (link: CloudLink): string => `${link.directoryUri}/${link.fileName}`;
  const moduleIds = new Set(newLinks.map((link) => link.moduleId));
  const fileKeys = new Set(newLinks.map(getFileKey));
  return links
    .filter((link) => !moduleIds.has(link.moduleId) && !fileKeys.has(getFileKey(link)))
    .concat(newLinks);
}
