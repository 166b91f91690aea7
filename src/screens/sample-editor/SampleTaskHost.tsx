import { type ReactNode, useEffect, useState } from 'react';

import { ProgressDialog } from '../../components/overlays/ProgressDialog';
import { useActions, useAppStore } from '../../hooks/useAppStore';

/** Most tasks end sooner, and a dialog for them would only flash. */
const DIALOG_DELAY_MS = 300;

/** Shows a slow sample task above whichever screen started it. */
export function SampleTaskHost(): ReactNode {
  const activeTask = useAppStore('sampleEditor', (state) => state.activeTask);
  return activeTask && <DelayedProgressDialog {...activeTask} />;
}

function DelayedProgressDialog({
  title,
  progress,
}: {
  title: string;
  progress: number;
}): ReactNode {
  const { cancelTask } = useActions('sampleEditor');
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), DIALOG_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isVisible) return null;
  return (
    <ProgressDialog
      icon="pulse"
      title={title}
      message="This takes a moment."
      progress={progress}
      onCancel={cancelTask}
    />
  );
}
