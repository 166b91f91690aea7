import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { HorizontalStack } from '../../components/HorizontalStack';
import { ProgressBar } from '../../components/ProgressBar';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { getExportedSampleName } from '../../store/hardware/getExportedSampleName';
import {
  getCurrentItemIndex,
  type HardwareJob,
  type HardwareState,
  isCableRoute,
  type JobFailure,
} from '../../store/hardware/HardwareState';
import { ActionCard, WideButton } from './ActionCard';
import { CABLE_INSTRUCTION, FAILURE_MESSAGES, formatSeconds } from './hardwareMessages';
import { RouteWarning } from './RouteWarning';
import { TransferSummary } from './TransferSummary';

const PROGRESS_LABEL = 'Transfer progress';

export function TransferCard({ moduleName }: { moduleName: string }): ReactNode {
  const job = useAppStore('hardware', (state) => state.job);
  if (!job) return <TransferSummary moduleName={moduleName} />;
  if (job.failure) return <TransferFailure failure={job.failure} />;
  return job.status === 'done' ? <TransferSuccess /> : <TransferProgress job={job} />;
}

function formatPercent(progress: number): string {
  return `${Math.floor(progress * 100)}%`;
}

function describeCurrentItem(state: HardwareState): string {
  const { module, plan } = state;
  const itemIndex = getCurrentItemIndex(state);
  const { kind, slot } = plan.items[itemIndex];
  if (kind === 'pattern' || !module) return `Steps to pattern ${slot + 1}`;
  return `${getExportedSampleName(module, plan.sampleNumbers[itemIndex])} to slot ${slot}`;
}

function TransferProgress({ job }: { job: HardwareJob }): ReactNode {
  const { isNarrow } = useLayout();
  const itemCount = useAppStore('hardware', (state) => state.plan.items.length);
  const itemIndex = useAppStore('hardware', getCurrentItemIndex);
  const itemText = useAppStore('hardware', describeCurrentItem);
  const timing = useAppStore('hardware', (state) => state.timing);
  const { stopTransfer } = useActions('hardware');
  const isQueued = job.status === 'queued';

  return (
    <ActionCard
      status={isQueued ? 'Queued' : `Sending ${itemIndex + 1} of ${itemCount}`}
      figure={formatPercent(job.progress)}
      buttons={<WideButton label="Cancel transfer" onPress={() => stopTransfer('cancelled')} />}
    >
      <ProgressBar label={PROGRESS_LABEL} progress={job.progress} />
      <HorizontalStack>
        <AppText variant="caption" isCompact style={styles.item}>
          {isQueued ? `Preparing the signal, ${formatPercent(job.renderProgress)}` : itemText}
        </AppText>
        {timing && (
          <AppText variant="caption" color="textMuted" isCompact>
            {formatSeconds((1 - job.progress) * timing.durationSeconds)} left
          </AppText>
        )}
      </HorizontalStack>
      <AppText variant="caption" color="textMuted">
        {isNarrow && `${CABLE_INSTRUCTION}. `}
        Leaving this screen cancels the transfer.
      </AppText>
    </ActionCard>
  );
}

function TransferSuccess(): ReactNode {
  const { dismissJob } = useActions('hardware');
  return (
    <ActionCard
      status="Done"
      statusColor="success"
      figure={formatPercent(1)}
      buttons={<WideButton label="Send more" onPress={dismissJob} />}
    >
      <ProgressBar label={PROGRESS_LABEL} progress={1} />
      <AppText variant="row">Look for “End” on the volca</AppText>
      <AppText variant="caption" color="textMuted">
        If it shows “Err”, press FUNC. “FuLL” means no free memory, “tyPE” old firmware and “btLo”
        low batteries. For other codes, check the cable and volume.
      </AppText>
    </ActionCard>
  );
}

function TransferFailure({ failure }: { failure: JobFailure }): ReactNode {
  const hasPlayed = useAppStore('hardware', ({ job }) => job !== null && job.progress > 0);
  const hasCable = useAppStore('hardware', (state) => isCableRoute(state.outputRoute));
  const { dismissJob, requestTransfer } = useActions('hardware');
  const buttons = (
    <>
      <WideButton label="Dismiss" onPress={dismissJob} />
      <WideButton label="Retry" variant="primary" disabled={!hasCable} onPress={requestTransfer} />
    </>
  );
  return (
    <ActionCard status="Failed" statusColor="danger" icon="close-circle-outline" buttons={buttons}>
      <AppText variant="header">{FAILURE_MESSAGES[failure]}</AppText>
      <AppText variant="caption" color="textMuted">
        {hasPlayed
          ? 'The slot that was being written may now be empty. If the volca shows “Err”, press FUNC before you retry.'
          : 'Nothing was sent to the volca.'}
      </AppText>
      <RouteWarning />
    </ActionCard>
  );
}

const styles = StyleSheet.create({ item: { flex: 1 } });
