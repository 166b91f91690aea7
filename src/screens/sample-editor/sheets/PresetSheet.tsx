import { type ReactNode, useEffect, useState } from 'react';

import { StateMessage } from '../../../components/StateMessage';
import type { Job } from '../../../core/common/Job';
import { PRESET_CATEGORIES, PRESET_SAMPLES } from '../../../core/presets/presetSamples';
import { runSlicedJob } from '../../../services/jobs/runSlicedJob';
import { SampleChoiceSheet, type SampleGroup } from './SampleChoiceSheet';

/** Synthesizes one preset per step, so that a playing song does not drop out. */
function* createPresetGroups(): Job<SampleGroup[]> {
  for (const [index, preset] of PRESET_SAMPLES.entries()) {
    yield index / PRESET_SAMPLES.length;
    preset.getSample();
  }
  return PRESET_CATEGORIES.map((title) => ({
    title,
    samples: PRESET_SAMPLES.filter(({ category }) => category === title).map((preset) =>
      preset.getSample(),
    ),
  }));
}

export function PresetSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [groups, setGroups] = useState<SampleGroup[]>([]);
  useEffect(() => void runSlicedJob(createPresetGroups()).then(setGroups), []);
  return (
    <SampleChoiceSheet title="Starter sounds" groups={groups} onClose={onClose}>
      {groups.length === 0 && (
        <StateMessage
          icon="sparkles-outline"
          title="Making the sounds"
          message="This takes a moment."
          isLoading
        />
      )}
    </SampleChoiceSheet>
  );
}
