import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import { formatCount } from '../../../core/common/formatting';
import type { LibraryEntry } from '../../../core/library/LibraryEntry';
import type { Sample } from '../../../core/mod-format/Module';
import { useActions } from '../../../hooks/useAppStore';
import {
  describeLibraryError,
  type ErrorDescription,
} from '../../../store/library/libraryMessages';
import { SampleChoiceSheet } from './SampleChoiceSheet';

type Props = { entry: LibraryEntry; onChooseModule: () => void; onClose: () => void };

export function ModuleSamplesSheet({ entry, onChooseModule, onClose }: Props): ReactNode {
  const { readModule } = useActions('library');
  const [samples, setSamples] = useState<Sample[] | null>(null);
  const [failure, setFailure] = useState<ErrorDescription | null>(null);

  useEffect(() => {
    readModule(entry.id).then(
      (module) => setSamples(module.samples.filter(({ data }) => data.length > 0)),
      (error: unknown) => setFailure(describeLibraryError(error)),
    );
  }, [readModule, entry.id]);

  const groups = samples?.length ? [{ title: formatCount(samples.length, 'sample'), samples }] : [];
  const backButton = <Button label="Choose another module" onPress={onChooseModule} />;
  return (
    <SampleChoiceSheet title={entry.displayName} groups={groups} onClose={onClose}>
      {!samples && !failure && (
        <StateMessage
          icon="albums-outline"
          title="Reading the module"
          message="This takes a moment."
          isLoading
        />
      )}
      {failure && (
        <StateMessage
          icon="alert-circle-outline"
          iconColor="warning"
          title={failure.message}
          message={failure.detail}
        >
          {backButton}
        </StateMessage>
      )}
      {samples?.length === 0 && (
        <StateMessage
          icon="pulse"
          title="No samples here"
          message="All 31 slots of this module are empty."
        >
          {backButton}
        </StateMessage>
      )}
    </SampleChoiceSheet>
  );
}
