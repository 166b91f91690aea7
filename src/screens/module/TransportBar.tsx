import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HorizontalStack } from '../../components/HorizontalStack';
import { SPACING } from '../../theme/tokens';
import { LinkIndicator } from './LinkIndicator';
import { TempoReadout } from './TempoReadout';
import { TransportButtons } from './TransportButtons';
import { useModuleLayout } from './useModuleLayout';

export function TransportBar(): ReactNode {
  return (
    <HorizontalStack style={styles.bar}>
      <TransportButtons />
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

// With a flexible child such as `Spacer`, Yoga would stretch this row over the whole header.
const styles = StyleSheet.create({ bar: { justifyContent: 'space-between' } });
