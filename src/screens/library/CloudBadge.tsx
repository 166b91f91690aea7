import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import type { LibraryEntry } from '../../core/library/LibraryEntry';

const BADGE_BY_STATUS = {
  synced: { icon: 'cloud-done-outline', label: 'Cloud', color: 'textMuted' },
  pending: { icon: 'cloud-upload-outline', label: 'Waiting to upload', color: 'warning' },
  unavailable: { icon: 'cloud-offline-outline', label: 'Cloud', color: 'textMuted' },
} as const;

type Props = { status: LibraryEntry['cloudStatus']; isIconOnly: boolean };

export function CloudBadge({ status, isIconOnly }: Props): ReactNode {
  if (!status) return null;
  const badge = BADGE_BY_STATUS[status];
  return isIconOnly ? <Icon name={badge.icon} color={badge.color} /> : <Badge {...badge} />;
}

/** For the row that holds the badge, since a screen reader does not enter a row. */
export function getCloudLabel(status: LibraryEntry['cloudStatus']): string | undefined {
  return status ? BADGE_BY_STATUS[status].label : undefined;
}
