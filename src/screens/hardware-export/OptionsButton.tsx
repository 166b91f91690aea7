import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { useLayout } from '../../hooks/useLayout';
import { OptionsCard } from './OptionsCard';

/** Opens the options on a phone. A tablet shows them on the screen instead. */
export function OptionsButton({ label }: { label: string }): ReactNode {
  const { isPhoneSized } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isPhoneSized) return null;
  return (
    <>
      <Button
        label={label}
        icon="options-outline"
        accessibilityHint="Changes the model and destination"
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Destination" onClose={() => setIsSheetOpen(false)}>
          <OptionsCard />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
