import type { ReactNode } from 'react';

import { RowGroup } from '../../../components/RowGroup';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { TileGrid } from '../../../components/TileGrid';
import { formatCount } from '../../../core/common/formatting';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { MAX_GRID_ZOOM, MIN_GRID_ZOOM } from '../../../store/settings/Settings';

const MAX_QUANTIZE_ROW_COUNT = 8;

/** The playback, recording and view options of the module's menu. */
export function PatternOptions(): ReactNode {
  const isFollowing = useAppStore('editor', (editor) => editor.isFollowing);
  const quantizeRowCount = useAppStore('editor', (editor) => editor.quantizeRowCount);
  const isMetronomeEnabled = useAppStore('playback', (playback) => playback.isMetronomeEnabled);
  const gridZoom = useAppStore('settings', (settings) => settings.gridZoom);
  const { setFollowing, setQuantizeRowCount } = useActions('editor');
  const { setMetronomeEnabled } = useActions('playback');
  const { updateSettings } = useActions('settings');

  return (
    <>
      <RowGroup title="Options">
        <SwitchRow
          icon="locate-outline"
          title="Follow"
          subtitle="With Record on, notes land where you hear them"
          isOn={isFollowing}
          onChange={setFollowing}
        />
        <SwitchRow
          icon="timer-outline"
          title="Metronome"
          subtitle="Clicks on every fourth row"
          isOn={isMetronomeEnabled}
          onChange={setMetronomeEnabled}
        />
      </RowGroup>
      <TileGrid columnCount={2}>
        <Stepper
          label="Quantize"
          value={quantizeRowCount}
          minimum={0}
          maximum={MAX_QUANTIZE_ROW_COUNT}
          formatValue={(rowCount) => (rowCount === 0 ? 'Off' : formatCount(rowCount, 'row'))}
          onChange={setQuantizeRowCount}
        />
        <Stepper
          label="Text size"
          value={Math.round(gridZoom * 100)}
          minimum={MIN_GRID_ZOOM * 100}
          maximum={MAX_GRID_ZOOM * 100}
          step={10}
          formatValue={(percent) => `${percent}%`}
          onChange={(percent) => updateSettings({ gridZoom: percent / 100 })}
        />
      </TileGrid>
    </>
  );
}
