import {
  AudioInputError,
  type AudioInputErrorCode,
  type AudioInputListener,
  type CloseInput,
} from '../../src/services/audio/AudioInput';
import type { Microphone } from '../../src/services/audio/Microphone';
import { createPluckSignal, ScriptedInput } from './ScriptedInput';

export class FakeMicrophone implements Microphone {
  readonly input = new ScriptedInput(createPluckSignal(220, 0.9), 1);
  /** Makes `openInput` reject. */
  openErrorCode: AudioInputErrorCode | null = null;

  async hasPermission(): Promise<boolean> {
    return this.openErrorCode !== 'permissionDenied';
  }

  async openInput(listener: AudioInputListener): Promise<CloseInput> {
    if (this.openErrorCode) throw new AudioInputError(this.openErrorCode, 'openErrorCode is set');
    return this.input.openInput(listener);
  }
}
