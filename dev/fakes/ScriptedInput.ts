import type { AudioInputListener, CloseInput } from '../../src/services/audio/AudioInput';

const BLOCK_DURATION_MS = 100;

/** Returns the sample value, -1..1, at `timeSeconds` after the input was opened. */
export type Signal = (timeSeconds: number) => number;

export const SILENT_SIGNAL: Signal = () => 0;

export function createToneSignal(frequency: number, amplitude = 0.5): Signal {
  return (timeSeconds) => amplitude * Math.sin(2 * Math.PI * frequency * timeSeconds);
}

/** A decaying tone that restarts every `intervalSeconds`. */
export function createPluckSignal(frequency: number, intervalSeconds: number): Signal {
  const getFundamental = createToneSignal(frequency, 0.5);
  const getOvertone = createToneSignal(2 * frequency, 0.2);
  return (timeSeconds) => {
    const envelope = Math.exp((-2 * (timeSeconds % intervalSeconds)) / intervalSeconds);
    return envelope * (getFundamental(timeSeconds) + getOvertone(timeSeconds));
  };
}

/** A live input that delivers `signal` in real time, identical on every channel. */
export class ScriptedInput {
  signal: Signal;
  sampleRate = 48_000;
  /** The input is lost this long after it was opened. */
  lossTimeSeconds = Infinity;
  private readonly channelCount: number;
  private connection: { listener: AudioInputListener; closeInput: CloseInput } | null = null;

  constructor(signal: Signal, channelCount: number) {
    this.signal = signal;
    this.channelCount = channelCount;
  }

  get isOpen(): boolean {
    return this.connection !== null;
  }

  openInput(listener: AudioInputListener): CloseInput {
    let blockIndex = 0;
    const timer = setInterval(() => this.sendBlock(listener, blockIndex++), BLOCK_DURATION_MS);
    const closeInput = (): void => {
      clearInterval(timer);
      if (this.connection?.closeInput === closeInput) this.connection = null;
    };
    this.connection = { listener, closeInput };
    return closeInput;
  }

  /** Ends the input as a phone call or a closed source app does. */
  loseInput(): void {
    const { connection } = this;
    connection?.closeInput();
    connection?.listener.onLost();
  }

  private sendBlock(listener: AudioInputListener, blockIndex: number): void {
    const { sampleRate, signal } = this;
    const frameCount = (sampleRate * BLOCK_DURATION_MS) / 1000;
    const frames = new Float32Array(frameCount).map((_, frameIndex) =>
      signal((blockIndex * frameCount + frameIndex) / sampleRate),
    );
    listener.onAudio({ sampleRate, channelData: Array(this.channelCount).fill(frames) });
    if ((blockIndex + 1) * frameCount >= this.lossTimeSeconds * sampleRate) this.loseInput();
  }
}
