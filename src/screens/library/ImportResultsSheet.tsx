import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { formatCount } from '../../core/common/formatting';
import type { ImportResult } from '../../store/library/LibraryState';

/** More rows go into a virtualized list, since mounting hundreds would stall playback. */
const MAX_MOUNTED_ROW_COUNT = 10;

type Props = { results: readonly ImportResult[]; onClose: () => void };

/** Lists the failures first. */
export function ImportResultsSheet({ results, onClose }: Props): ReactNode {
  const failures = results.filter((result) => result.error);
  const sortedResults = [...failures, ...results.filter((result) => !result.error)];
  const addedCount = results.filter((result) => !result.error && !result.isDuplicate).length;
  const isVirtualized = results.length > MAX_MOUNTED_ROW_COUNT;
  return (
    <Sheet
      title={`Imported ${addedCount} of ${formatCount(results.length, 'file')}`}
      contentLayout={isVirtualized ? 'list' : 'rows'}
      onClose={onClose}
    >
      {isVirtualized ? (
        <FlashList data={sortedResults} renderItem={({ item }) => <ResultRow result={item} />} />
      ) : (
        sortedResults.map((result, index) => <ResultRow key={index} result={result} />)
      )}
    </Sheet>
  );
}

function ResultRow({ result }: { result: ImportResult }): ReactNode {
  const title = result.fileName;
  if (result.error) {
    const { message, detail } = result.error;
    const icon = <IconTile icon="alert-circle" color="danger" />;
    return <ListRow title={title} subtitle={`${message}\n${detail}`} leading={icon} />;
  }
  const icon = (
    <IconTile icon="checkmark-circle" color={result.isDuplicate ? 'textMuted' : 'success'} />
  );
  const subtitle = result.isDuplicate ? 'Already in the Library' : 'Added to the Library';
  return <ListRow title={title} subtitle={subtitle} leading={icon} />;
}
