import {
  addFrames,
  BLOCK_FRAME_COUNT,
  createStereoFrames,
  crossfadeFrames,
  fadeOutFrames,
  getBlockFrames,
  type StereoFrames,
} from '../../core/playback/stereoFrames';
import {
  getFirstWritableFrameIndex,
  getFrameCount,
  getFrameIndexAt,
  getFrameTimeMs,
} from './audioClock';
import {
  type AudioClock,
  type AudioEngine,
  type AudioStreamName,
  PROGRESS_INTERVAL_MS,
} from './AudioEngine';

const QUEUE_DURATION_MS = 400;
/** Played blocks stay available for lookups by timestamp, behind a slow wireless output too. */
const HISTORY_DURATION_MS = 1500;
/** The time allowed for rendering a batch before the device reaches it, on each attempt. */
const WRITE_MARGINS_MS = [3, 12, 48, 192];
/** The time that a batch leaves for rendering the next one. */
const BATCH_MARGIN_MS = 15;

const SILENT_BLOCK = createStereoFrames(BLOCK_FRAME_COUNT);

/** An immutable snapshot of a sound between two blocks. */
export interface BlockSource<Self> {
  /** The block that led to this snapshot was the last. */
  readonly isFinished: boolean;
  /** Fills `output` with the block that is audible from `timeMs`; returns the snapshot after it. */
  renderBlock(output: StereoFrames, timeMs: number): Self;
}

type Block<Source> = Readonly<{
  frameIndex: number;
  timeMs: number;
  frames: StereoFrames;
  before: Source;
  after: Source;
}>;

/** The consecutive blocks of one write. */
type Batch<Source> = Readonly<{ frames: StereoFrames; blocks: Block<Source>[] }>;

/** `frameOffset` is relative to `before`; it is outside the block before and after the sound. */
type StreamLocation<Source> = Readonly<{
  before: Source;
  after: Source;
  frameOffset: number;
}>;

type StreamListeners<Source> = {
  /** The blocks from `timeMs` on are being replaced. */
  onRewind?: (timeMs: number) => void;
  onBlockQueued?: (block: Block<Source>) => void;
};

/**
 * Keeps one engine stream filled far ahead. It holds the source's state at each queued block, so
 * that a change can be rendered again from just ahead of the device.
 */
export class RewindableStream<Source extends BlockSource<Source>> {
  private blocks: Block<Source>[] = [];
  /** The source that replaces the current one at the next rewind. */
  private nextSource: Source | null = null;
  private shouldFadeIn = false;
  /** The first block of the current source. Earlier blocks belong to a replaced one. */
  private sourceFrameIndex = 0;
  private lastRewindTimeMs = -Infinity;
  private dueRewindTimeMs = Infinity;

  constructor(
    private readonly engine: AudioEngine,
    private readonly name: AudioStreamName,
    private readonly sampleRate: number,
    private readonly listeners: StreamListeners<Source> = {},
  ) {}

  replaceSource(source: Source, shouldFadeIn: boolean): void {
    this.nextSource = source;
    this.shouldFadeIn = shouldFadeIn;
    this.requestRewind(0);
  }

  /** Makes a rewind due `minIntervalMs` after the previous one. */
  requestRewind(minIntervalMs: number): void {
    this.dueRewindTimeMs = Math.min(this.dueRewindTimeMs, this.lastRewindTimeMs + minIntervalMs);
  }

  /** The latest time from which `requestRewind(minIntervalMs)` would replace the sound. */
  getRewindTimeMs(minIntervalMs: number): number {
    const clock = this.engine.getClock();
    const dueTimeMs = this.lastRewindTimeMs + minIntervalMs + PROGRESS_INTERVAL_MS;
    const delayMs = Math.max(dueTimeMs - this.engine.getTimeMs(), 0) + WRITE_MARGINS_MS[0];
    const frameIndex = getFirstWritableFrameIndex(clock) + BLOCK_FRAME_COUNT;
    return getFrameTimeMs(clock, this.sampleRate, frameIndex) + delayMs;
  }

  rewindIfDue(): void {
    const timeMs = this.engine.getTimeMs();
    if (timeMs < this.dueRewindTimeMs) return;
    this.lastRewindTimeMs = timeMs;
    if (WRITE_MARGINS_MS.some((marginMs) => this.rewind(marginMs))) this.dueRewindTimeMs = Infinity;
  }

  /** Returns false, without a write, when the queue is full or the source has finished. */
  appendBatch(clock: AudioClock): boolean {
    const lastBlock = this.getLastBlock();
    if (!lastBlock || lastBlock.after.isFinished) return false;
    const frameIndex = lastBlock.frameIndex + BLOCK_FRAME_COUNT;
    const queuedFrameCount = frameIndex - clock.readFrameIndex;
    if (queuedFrameCount >= getFrameCount(QUEUE_DURATION_MS, this.sampleRate)) return false;

    const batch = this.renderBatch(lastBlock.after, frameIndex, clock);
    // A rejected write is an underrun: the sound continues after a gap.
    return this.queueBatch(batch) || WRITE_MARGINS_MS.some((marginMs) => this.rewind(marginMs));
  }

  discardOldBlocks(clock: AudioClock): void {
    const minFrameIndex =
      clock.readFrameIndex - getFrameCount(HISTORY_DURATION_MS, this.sampleRate);
    while (this.blocks.length > 1 && this.blocks[0].frameIndex < minFrameIndex) this.blocks.shift();
  }

  /** The blocks that the device has not read yet. */
  getQueuedBlocks(): Block<Source>[] {
    const { readFrameIndex } = this.engine.getClock();
    return this.blocks.filter((block) => block.frameIndex >= readFrameIndex);
  }

  /** The current source's snapshots around the frame that is audible at `timeMs`. */
  locateTime(timeMs: number): StreamLocation<Source> | null {
    if (this.nextSource) return { before: this.nextSource, after: this.nextSource, frameOffset: 0 };
    const frameIndex = getFrameIndexAt(this.engine.getClock(), this.sampleRate, timeMs);
    const maxFrameIndex = Math.max(frameIndex, this.sourceFrameIndex);
    let index = this.blocks.length - 1;
    if (index < 0) return null;
    while (index > 0 && this.blocks[index].frameIndex > maxFrameIndex) index--;
    const { before, after } = this.blocks[index];
    return { before, after, frameOffset: frameIndex - this.blocks[index].frameIndex };
  }

  /** Adds this stream's frames from `startFrameIndex` on to `output`. */
  mixInto(output: StereoFrames, startFrameIndex: number): void {
    for (const { frames, frameIndex } of this.blocks) {
      addFrames(output, frames, frameIndex - startFrameIndex);
    }
  }

  private getLastBlock(): Block<Source> | undefined {
    return this.blocks[this.blocks.length - 1];
  }

  /** Replaces the first block that is at least `marginMs` from being read, or follows the last. */
  private rewind(marginMs: number): boolean {
    const clock = this.engine.getClock();
    const minFrameIndex = Math.max(
      getFirstWritableFrameIndex(clock) + getFrameCount(marginMs, this.sampleRate),
      this.sourceFrameIndex,
    );
    const replacedBlock = this.blocks.find((block) => block.frameIndex >= minFrameIndex);
    const lastBlock = this.getLastBlock();
    const source = this.nextSource ?? replacedBlock?.before ?? lastBlock?.after;
    if (!source) return true;

    const endFrameIndex = lastBlock ? lastBlock.frameIndex + BLOCK_FRAME_COUNT : 0;
    const frameIndex = replacedBlock?.frameIndex ?? Math.max(minFrameIndex, endFrameIndex);
    const batch = this.renderBatch(source, frameIndex, clock);
    if (replacedBlock) crossfadeFrames(replacedBlock.frames, batch.frames);
    else if (this.shouldFadeIn) crossfadeFrames(SILENT_BLOCK, batch.frames);
    if (!this.queueBatch(batch)) return false;

    if (this.nextSource) this.sourceFrameIndex = frameIndex;
    this.nextSource = null;
    return true;
  }

  /** The device can take a whole buffer right after a write, so a batch is longer than one. */
  private renderBatch(source: Source, startFrameIndex: number, clock: AudioClock): Batch<Source> {
    const minFrameCount = clock.bufferFrameCount + getFrameCount(BATCH_MARGIN_MS, this.sampleRate);
    const frameCount = Math.ceil(minFrameCount / BLOCK_FRAME_COUNT) * BLOCK_FRAME_COUNT;
    const batch: Batch<Source> = { frames: createStereoFrames(frameCount), blocks: [] };
    let before = source;
    for (let offset = 0; offset < frameCount; offset += BLOCK_FRAME_COUNT) {
      const frameIndex = startFrameIndex + offset;
      const timeMs = getFrameTimeMs(clock, this.sampleRate, frameIndex);
      const frames = getBlockFrames(batch.frames, offset);
      const after = before.renderBlock(frames, timeMs);
      batch.blocks.push({ frameIndex, timeMs, frames, before, after });
      if (after.isFinished) {
        fadeOutFrames(frames);
        break;
      }
      before = after;
    }
    return batch;
  }

  private queueBatch({ frames, blocks }: Batch<Source>): boolean {
    const { frameIndex } = blocks[0];
    if (!this.engine.writeFrames(this.name, frameIndex, frames.left, frames.right)) return false;
    let index = this.blocks.length;
    while (index > 0 && this.blocks[index - 1].frameIndex >= frameIndex) index--;
    const [replacedBlock] = this.blocks.splice(index, Infinity, ...blocks);
    if (replacedBlock) this.listeners.onRewind?.(replacedBlock.timeMs);
    for (const block of blocks) this.listeners.onBlockQueued?.(block);
    return true;
  }
}
