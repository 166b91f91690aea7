import { type ReactNode, useState } from 'react';

import { Sheet } from '../../../components/overlays/Sheet';
import { Stepper } from '../../../components/Stepper';
import { TileGrid } from '../../../components/TileGrid';
import { createRange } from '../../../core/common/numbers';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { MAX_EDIT_STEP } from '../../../store/editor/EditorState';
import { PadKey } from './PadKey';
import { ValueButton } from './ValueButton';

export function EditStepControl(): ReactNode {
  const { isWide } = useLayout();
  const editStep = useAppStore('editor', (editor) => editor.editStep);
  const { setEditStep } = useActions('editor');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectEditStep(rowCount: number): void {
    setIsSheetOpen(false);
    setEditStep(rowCount);
  }

  if (isWide)
    return (
      <Stepper
        label="Step"
        value={editStep}
        minimum={0}
        maximum={MAX_EDIT_STEP}
        onChange={setEditStep}
      />
    );
  return (
    <>
      <ValueButton label={`Step ${editStep}`} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet
          title="Edit step"
          subtitle="Rows to move down after each entry"
          onClose={() => setIsSheetOpen(false)}
        >
          <TileGrid columnCount={6}>
            {createRange(MAX_EDIT_STEP + 1).map((rowCount) => (
              <PadKey
                key={rowCount}
                symbol={String(rowCount)}
                color="text"
                isSelected={rowCount === editStep}
                onPress={() => selectEditStep(rowCount)}
              />
            ))}
          </TileGrid>
        </Sheet>
      )}
    </>
  );
}
