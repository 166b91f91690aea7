import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import type { JobStatus } from '../../store/hardware/HardwareState';
import type { ColorName } from '../../theme/palettes';

const BADGE_BY_STATUS: Record<JobStatus, { label: string; color: ColorName }> = {
  queued: { label: 'Queued', color: 'textMuted' },
  sending: { label: 'Sending', color: 'accent' },
  done: { label: 'Done', color: 'success' },
  failed: { label: 'Failed', color: 'danger' },
};

export function StatusBadge({ status }: { status: JobStatus }): ReactNode {
  return <Badge {...BADGE_BY_STATUS[status]} />;
}
