import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useAppStore';
import { useStableCallback } from '../../hooks/useStableCallback';

type OverlayStack = {
  /** The open overlays, topmost last. */
  overlayIds: readonly string[];
  setOverlayIds: (update: (overlayIds: readonly string[]) => readonly string[]) => void;
};

const OverlayContext = createContext<OverlayStack | null>(null);

function useOverlayStack(): OverlayStack {
  const stack = useContext(OverlayContext);
  if (!stack) throw new Error('OverlayContext has no provider');
  return stack;
}

/** Renders overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<readonly string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  return (
    <OverlayContext value={stack}>
      <PortalProvider>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

export function useIsOverlayOpen(): boolean {
  return useOverlayStack().overlayIds.length > 0;
}

type Props = {
  /** Called for Android's back button and VoiceOver's escape gesture, on the topmost overlay. */
  onDismiss: () => void;
  children: ReactNode;
};

/**
 * A full-window layer. It is a portal because iOS cannot present a native modal, such as the
 * share sheet, while another is closing. `children` get only the app's root contexts.
 */
export function Overlay({ onDismiss, children }: Props): ReactNode {
  const id = useId();
  const { overlayIds, setOverlayIds } = useOverlayStack();
  const navigation = useContext(NavigationContext);
  const { system } = useServices();
  const dismissOverlay = useStableCallback(onDismiss);

  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  useEffect(() => system.interceptBackButton(dismissOverlay), [system, dismissOverlay]);

  // A module from another app opens the editor, which must not appear under another screen's sheet.
  useEffect(() => navigation?.addListener('blur', dismissOverlay), [navigation, dismissOverlay]);

  return (
    <Portal name={id}>
      <View
        key={id}
        collapsable={false}
        aria-hidden={overlayIds.slice(0, -1).includes(id)}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
