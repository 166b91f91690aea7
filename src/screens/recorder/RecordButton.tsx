import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { isRecorderRunning } from '../../store/recorder/RecorderState';

export function RecordButton(): ReactNode {
  const { system } = useServices();
  const isRunning = useAppStore('recorder', isRecorderRunning);
  const isConverting = useAppStore('recorder', (state) => state.phase === 'converting');
  const isInputOpen = useAppStore('recorder', (state) => state.inputStatus === 'open');
  const { startRecording, stopRecording } = useActions('recorder');

  function toggleRecording(): void {
    if (isRunning) stopRecording();
    else startRecording();
    system.triggerHaptic();
  }

  if (isConverting) return <Button shape="largePill" label="Preparing" isBusy />;
  if (!isInputOpen) return <Button shape="largePill" label="Connecting" isBusy />;
  return (
    <Button
      shape="largePill"
      variant="danger"
      icon={isRunning ? 'stop' : 'ellipse'}
      label={isRunning ? 'Stop' : 'Record'}
      onPress={toggleRecording}
    />
  );
}
