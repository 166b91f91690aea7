import type { ReactNode } from 'react';

import { HorizontalStack, Spacer } from '../../components/HorizontalStack';
import { SPACING } from '../../theme/tokens';
import { LinkIndicator } from './LinkIndicator';
import { TempoReadout } from './TempoReadout';
import { TransportButtons } from './TransportButtons';
import { useModuleLayout } from './useModuleLayout';

export function TransportBar(): ReactNode {
  return (
    <HorizontalStack gap={SPACING.xs}>
      <TransportButtons />
      <Spacer />
      <TransportStatus />
    </HorizontalStack>
  );
}

export function TransportStatus(): ReactNode {
  const isCompact = useModuleLayout().isHeaderCompact;
  return (
    <HorizontalStack gap={isCompact ? SPACING.xs : SPACING.sm}>
      <TempoReadout isCompact={isCompact} />
      <LinkIndicator isCompact={isCompact} />
    </HorizontalStack>
  );
}
