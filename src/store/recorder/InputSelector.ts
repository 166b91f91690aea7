import type { PcmAudio } from '../../core/common/PcmAudio';
import { AudioInputError, type CloseInput } from '../../services/audio/AudioInput';
import { SerialQueue } from '../../services/jobs/SerialQueue';
import { type InputDependencies, openSourceInput } from './openSourceInput';
import type { InputStatus, RecorderSource } from './RecorderState';

type InputSelectorListener = {
  onAudio(block: PcmAudio): void;
  onStatusChange(status: InputStatus): void;
};

/** Keeps at most one input open, also when the selection changes while an input is opening. */
export class InputSelector {
  private readonly dependencies: InputDependencies;
  private readonly listener: InputSelectorListener;
  /** A service opens one input at a time, and a slow service delays no other. */
  private readonly queueByService = {
    microphone: new SerialQueue(),
    link: new SerialQueue(),
    audioShare: new SerialQueue(),
  };
  private selectionId = 0;
  private closeOpenInput: CloseInput | null = null;

  constructor(dependencies: InputDependencies, listener: InputSelectorListener) {
    this.dependencies = dependencies;
    this.listener = listener;
  }

  selectInput(source: RecorderSource): void {
    this.endSelection('opening');
    const { selectionId } = this;
    const { kind } = source;
    const service = kind === 'microphone' || kind === 'link' ? kind : 'audioShare';
    void this.queueByService[service].runTask(() => this.connectInput(source, selectionId));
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

  private async connectInput(source: RecorderSource, selectionId: number): Promise<void> {
    const isSelected = (): boolean => selectionId === this.selectionId;
    if (!isSelected()) return;
    try {
      const closeInput = await openSourceInput(this.dependencies, source, {
        onAudio: this.listener.onAudio,
        onLost: () => {
          if (!isSelected()) return;
          this.closeOpenInput = null;
          this.endSelection('inputLost');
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
