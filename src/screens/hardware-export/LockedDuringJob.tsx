import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { isJobActive } from '../../store/hardware/HardwareState';

/** Dims controls while the store ignores changes to the options. */
export function LockedDuringJob({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useAppStore('hardware', isJobActive);
  return (
    <View aria-disabled={isLocked} style={isLocked && styles.locked}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ locked: { opacity: 0.5, pointerEvents: 'none' } });
