import type { PcmAudio } from '../../core/common/PcmAudio';
import {
  AudioInputError,
  type AudioInputListener,
  type CloseInput,
} from '../../services/audio/AudioInput';
import { SerialQueue } from '../../services/jobs/SerialQueue';
import type { InputStatus } from './RecorderState';

type OpenInput = (listener: AudioInputListener) => Promise<CloseInput>;

type InputSelectorListener = {
  onAudio(block: PcmAudio): void;
  onStatusChange(status: InputStatus): void;
};

/** Keeps at most one input open, also when the selection changes while an input is opening. */
export class InputSelector {
  private readonly listener: InputSelectorListener;
  private readonly openQueue = new SerialQueue();
  private selectionId = 0;
  private closeOpenInput: CloseInput | null = null;

  constructor(listener: InputSelectorListener) {
    this.listener = listener;
  }

  selectInput(openInput: OpenInput): void {
    this.endSelection('opening');
    const { selectionId } = this;
    void this.openQueue.runTask(() => this.connectInput(openInput, selectionId));
  }

  closeInput(): void {
    this.endSelection('closed');
  }

  private endSelection(status: InputStatus): void {
    this.selectionId++;
    this.closeOpenInput?.();
    this.closeOpenInput = null;
    this.listener.onStatusChange(status);
  }

  private async connectInput(openInput: OpenInput, selectionId: number): Promise<void> {
    const isSelected = (): boolean => selectionId === this.selectionId;
    if (!isSelected()) return;
    try {
      const closeInput = await openInput({
        onAudio: this.listener.onAudio,
        onLost: () => {
          this.closeOpenInput = null;
          if (isSelected()) this.endSelection('inputLost');
        },
      });
      if (!isSelected()) return closeInput();
      this.closeOpenInput = closeInput;
      this.listener.onStatusChange('open');
    } catch (error) {
      const status = error instanceof AudioInputError ? error.code : 'inputUnavailable';
      if (isSelected()) this.endSelection(status);
    }
  }
}
