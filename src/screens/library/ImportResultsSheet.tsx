import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { formatCount } from '../../core/common/formatting';
import type { ImportResult } from '../../store/library/LibraryState';

type Props = { results: readonly ImportResult[]; onClose: () => void };

/** Lists the failures first. */
export function ImportResultsSheet({ results, onClose }: Props): ReactNode {
  const failures = results.filter((result) => result.error);
  const successes = results.filter((result) => !result.error);
  return (
    <Sheet
      title={`Imported ${successes.length} of ${formatCount(results.length, 'file')}`}
      contentLayout="rows"
      onClose={onClose}
    >
      {[...failures, ...successes].map(({ fileName, error }, index) => (
        <ListRow
          key={index}
          title={fileName}
          subtitle={error ? `${error.message}\n${error.detail}` : 'Added to the Library'}
          leading={
            <IconTile
              icon={error ? 'alert-circle' : 'checkmark-circle'}
              color={error ? 'danger' : 'success'}
            />
          }
        />
      ))}
    </Sheet>
  );
}
