import debounce from 'lodash.debounce';

import { SerialQueue } from '../../services/jobs/SerialQueue';
import type { UploadOutcome } from '../../services/storage/CloudSync';
import type { ModuleRepository } from '../../services/storage/ModuleRepository';
import type { ToastStore } from '../toast/createToastStore';
import type { LibraryDataStore } from './LibraryState';

const UPLOAD_RETRY_DELAY_MS = 30_000;

const CONFLICT_DESCRIPTIONS = {
  'changed-elsewhere': {
    event: 'was also changed elsewhere',
    detail: 'Both versions are kept: yours on this device, the other in the cloud.',
  },
  'deleted-elsewhere': {
    event: 'is no longer in the cloud',
    detail: 'Your version is kept on this device.',
  },
};

/** Keeps the store's entries up to date. A slow cloud never delays a scan of the device. */
export class LibraryRefresher {
  private readonly deviceQueue = new SerialQueue();
  private readonly cloudQueue = new SerialQueue();
  private readonly scheduleRetry = debounce(() => this.refreshLibrary(), UPLOAD_RETRY_DELAY_MS);

  constructor(
    private readonly repository: ModuleRepository,
    private readonly library: LibraryDataStore,
    private readonly toast: ToastStore,
  ) {}

  async refreshLibrary(): Promise<void> {
    await this.refreshDevice();
    await this.refreshCloud();
  }

  /** Resolves once the entries show the write; an upload continues in the background. */
  async refreshAfterWrite(): Promise<void> {
    await this.refreshDevice();
    void this.refreshCloud();
  }

  refreshDevice(): Promise<void> {
    return this.runScan(this.deviceQueue, async () => {
      await this.repository.scanner.scanDevice(() => this.publishEntries());
      this.library.setState({ cloudDirectory: await this.repository.cloudLinks.getDirectory() });
    });
  }

  /** Uploads pending edits, then lists the cloud directory. */
  async refreshCloud(): Promise<void> {
    if (!this.library.getState().cloudDirectory) return;
    await this.runScan(this.cloudQueue, async () => {
      for (const entry of this.library.getState().entries) {
        if (entry.cloudStatus === 'pending') await this.uploadEdits(entry.id);
      }
      const isCloudReachable = await this.repository.scanner.scanCloud(() => this.publishEntries());
      this.library.setState({ isCloudReachable });
    });
  }

  /** After a failure the entry stays `pending`, which its row shows, until a refresh succeeds. */
  async uploadEdits(moduleId: string): Promise<void> {
    const outcome = await this.repository.cloudSync.uploadEdits(moduleId).catch(() => null);
    if (outcome === null) void this.scheduleRetry();
    else if (outcome !== 'synced') this.reportConflict(moduleId, outcome);
  }

  reportConflict(moduleId: string, outcome: Exclude<UploadOutcome, 'synced'>): void {
    const entry = this.library.getState().entries.find(({ id }) => id === moduleId);
    const { event, detail } = CONFLICT_DESCRIPTIONS[outcome];
    const message = `${entry ? `“${entry.displayName}”` : 'This module'} ${event}`;
    this.toast.getState().showToast({ kind: 'warning', message, detail });
  }

  private runScan(queue: SerialQueue, scanFiles: () => Promise<void>): Promise<void> {
    return queue.runTask(scanFiles).then(
      () => this.publishEntries(),
      () => this.library.setState({ loadStatus: 'failed' }),
    );
  }

  private publishEntries(): void {
    this.library.setState({ entries: this.repository.scanner.getEntries(), loadStatus: 'ready' });
  }
}
