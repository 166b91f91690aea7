import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { formatCount, formatDuration, formatFileSize } from '../../core/common/formatting';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import {
  UNAVAILABLE_MESSAGE,
  UNSUPPORTED_MODULE_MESSAGE,
} from '../../store/library/libraryMessages';

const RECENT_MONTH_COUNT = 6;

/** Gives `Today`, `Yesterday`, `5 Jan` or `28 Dec 2025`, with non-breaking spaces. */
export function formatDay(timeMs: number): string {
  if (isToday(timeMs)) return 'Today';
  if (isYesterday(timeMs)) return 'Yesterday';
  const isRecent = differenceInCalendarMonths(Date.now(), timeMs) <= RECENT_MONTH_COUNT;
  return format(timeMs, isRecent ? 'd\u00a0MMM' : 'd\u00a0MMM\u00a0yyyy');
}

/** Returns the reason why the module cannot be opened, if there is one. */
export function getEntryWarning(entry: LibraryEntry): string | undefined {
  if (entry.cloudStatus === 'unavailable') return UNAVAILABLE_MESSAGE;
  return entry.isUnsupported ? UNSUPPORTED_MODULE_MESSAGE : undefined;
}

/** Gives `8 channels · 2:41`, or the size of a file that has not been read. */
export function formatEntryDetails({ summary, size }: LibraryEntry): string {
  if (!summary) return formatFileSize(size);
  return `${formatCount(summary.channelCount, 'channel')} · ${formatDuration(summary.durationSeconds)}`;
}
