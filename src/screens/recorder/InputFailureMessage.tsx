import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useActions, useServices } from '../../hooks/useAppStore';
import { describeInputFailure } from '../../store/recorder/recorderMessages';
import type { InputFailure, RecorderSource } from '../../store/recorder/RecorderState';

type Props = { failure: InputFailure; source: RecorderSource };

export function InputFailureMessage({ failure, source }: Props): ReactNode {
  const { system } = useServices();
  const { selectSource } = useActions('recorder');
  const isDenied = failure === 'permissionDenied';
  const isMicrophone = source.kind === 'microphone';
  return (
    <StateMessage
      icon={isDenied || isMicrophone ? 'mic-off-outline' : 'unlink-outline'}
      iconColor="warning"
      {...describeInputFailure(failure, source)}
    >
      <Button
        variant="primary"
        icon={isDenied ? 'open-outline' : 'refresh'}
        label={isDenied ? 'Open settings' : 'Try again'}
        onPress={() => (isDenied ? system.openSystemSettings() : selectSource(source))}
      />
      {!isMicrophone && <Button label="Change source" onPress={() => selectSource(null)} />}
    </StateMessage>
  );
}
