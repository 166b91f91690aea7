import { type ReactNode, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { SliderField } from '../../../components/SliderField';
import { formatSigned } from '../../../core/common/formatting';
import { FULL_SCALE, getPeakLevel } from '../../../core/sampling/quantization';
import { convertToGain } from '../../../core/sampling/sampleEdits';
import { useActions } from '../../../hooks/useAppStore';
import { useEditTarget } from './useEditTarget';

const MAX_DECIBELS = 18;
const DEFAULT_DECIBELS = -3;

export function GainSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { amplifySelection } = useActions('sampleEditor');
  const { data, description } = useEditTarget();
  const [decibels, setDecibels] = useState(DEFAULT_DECIBELS);
  const peakPercentage = Math.round(
    (100 * getPeakLevel(data) * convertToGain(decibels)) / FULL_SCALE,
  );
  const isClipping = peakPercentage > 100;

  function applyGain(): void {
    onClose();
    amplifySelection(decibels);
  }

  return (
    <Sheet title="Gain" subtitle={description} onClose={onClose}>
      <SliderField
        label="Level change"
        value={decibels}
        minimum={-MAX_DECIBELS}
        maximum={MAX_DECIBELS}
        formatValue={(value) => `${formatSigned(value)} dB`}
        onChange={setDecibels}
      />
      <AppText color={isClipping ? 'warning' : 'textMuted'} aria-live="polite">
        {isClipping
          ? 'The loudest parts will clip.'
          : `The peak will be at ${peakPercentage}% of full level.`}
      </AppText>
      <Button variant="primary" shape="largePill" label="Apply" onPress={applyGain} />
    </Sheet>
  );
}
