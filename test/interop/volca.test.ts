import { createHash } from 'node:crypto';

import { completeJob } from '../../src/core/common/Job';
import { compressSampleAtDepth } from '../../src/core/volca/compressSample';
import { encodePatternItem, encodeSampleItem } from '../../src/core/volca/encodeItems';
import { getSignalTiming, renderSignalBlocks } from '../../src/core/volca/syroSignal';
import { DEFAULT_PART } from '../../src/core/volca/VolcaPattern';
import { generateWaveform } from '../support/syroWaveforms';
import { readCorpusFile } from './corpus';

// The vectors are the output of Korg's encoder. The app sends no linear samples or erase commands.
const { vectors } = JSON.parse(Buffer.from(readCorpusFile('syro/vectors.json')).toString());
const usedVectors = vectors.filter(({ items }) =>
  items.every(({ kind }) => kind === 'compressed' || kind === 'pattern'),
);

function convertPattern({ active_step_mask = 0xffff, parts }) {
  const volcaParts = [];
  for (const { part_index, trigger_mask, motion_lanes = {}, ...fields } of parts) {
    volcaParts[part_index] = {
      ...DEFAULT_PART,
      ...fields,
      triggerMask: trigger_mask,
      motionLanes: motion_lanes,
    };
  }
  return { activeStepMask: active_step_mask, parts: volcaParts };
}

function encodeVectorItem(item) {
  if (item.kind === 'pattern') return encodePatternItem(item.slot, convertPattern(item.pattern));
  const data = item.values
    ? Int8Array.from(item.values)
    : generateWaveform(item.generator, item.frame_count);
  const compressed = completeJob(compressSampleAtDepth(data, item.bit_depth));
  return encodeSampleItem(item.slot, item.sample_rate, compressed);
}

test('20 vectors use only the modes that the app sends', () => {
  expect(usedVectors).toHaveLength(20);
});

describe.each(usedVectors)('$name', ({ items, expected }) => {
  const encodedItems = items.map(encodeVectorItem);

  test('the signal is bit-exact', () => {
    const hash = createHash('sha256');
    for (const block of renderSignalBlocks(encodedItems)) hash.update(block);
    expect(hash.digest('hex')).toBe(expected.pcm_sha256);
  });

  test('the predicted frame count is exact', () => {
    expect(getSignalTiming(encodedItems).frameCount).toBe(expected.frame_count);
  });
});
