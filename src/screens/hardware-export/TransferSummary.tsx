import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { formatDuration } from '../../core/common/formatting';
import { SAMPLER_LIMITS } from '../../core/volca/planTransfer';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { type HardwareState, isCableRoute } from '../../store/hardware/HardwareState';
import { ActionCard, WideButton } from './ActionCard';
import { describeRefusal, describeReplacement, formatMemory } from './hardwareMessages';
import { OptionsButton } from './OptionsButton';
import { RouteWarning } from './RouteWarning';

function describeMemory({ plan, samplerModel }: HardwareState): string {
  if (plan.subsectorCount === 0) return 'Needs no sample memory';
  const capacity = formatMemory(SAMPLER_LIMITS[samplerModel].subsectorCount);
  return `Needs ${formatMemory(plan.subsectorCount)} of the ${samplerModel}’s ${capacity}`;
}

/** What a transfer will do, or why it cannot start. */
export function TransferSummary({ moduleName }: { moduleName: string }): ReactNode {
  const plan = useAppStore('hardware', (state) => state.plan);
  const timing = useAppStore('hardware', (state) => state.timing);
  const firstSlot = useAppStore('hardware', (state) => state.firstSlot);
  const planRefusal = useAppStore('hardware', describeRefusal);
  const hasCable = useAppStore('hardware', (state) => isCableRoute(state.outputRoute));
  const memoryText = useAppStore('hardware', describeMemory);
  const { requestTransfer, shareSignal } = useActions('hardware');

  const buttons = (
    <>
      <OptionsButton label={`Slot ${firstSlot}`} />
      <WideButton
        label="Send"
        variant="primary"
        disabled={Boolean(planRefusal) || !hasCable}
        onPress={requestTransfer}
      />
      <IconButton
        icon="share-outline"
        label="Share signal as WAV"
        disabled={Boolean(planRefusal)}
        onPress={() => shareSignal(moduleName)}
      />
    </>
  );

  if (planRefusal) {
    const isEmpty = plan.sampleNumbers.length === 0;
    return (
      <ActionCard
        status={isEmpty ? 'Nothing to send' : 'Cannot send'}
        statusColor={isEmpty ? 'textMuted' : 'warning'}
        icon={isEmpty ? 'checkbox-outline' : 'alert-circle-outline'}
        buttons={buttons}
      >
        <AppText variant="row">{planRefusal}</AppText>
      </ActionCard>
    );
  }
  return (
    <ActionCard
      status="Transfer time"
      figure={timing ? formatDuration(Math.ceil(timing.durationSeconds)) : '-:--'}
      buttons={buttons}
    >
      <AppText variant="row">{describeReplacement(plan)}</AppText>
      <AppText variant="caption" color="textMuted">
        {memoryText}
      </AppText>
      <RouteWarning />
    </ActionCard>
  );
}
