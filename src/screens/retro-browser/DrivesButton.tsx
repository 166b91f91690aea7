import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { useAppStore } from '../../hooks/useAppStore';
import { DrivePanel } from './DrivePanel';

/** Opens the drives in a sheet, for windows that have no room for their card. */
export function DrivesButton(): ReactNode {
  const mountedImages = useAppStore('retro', (state) => state.mountedImages);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!mountedImages) return null;
  return (
    <>
      <Button label="Drives" icon="save-outline" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Drives and reset" contentLayout="rows" onClose={() => setIsSheetOpen(false)}>
          <DrivePanel mountedImages={mountedImages} />
        </Sheet>
      )}
    </>
  );
}
