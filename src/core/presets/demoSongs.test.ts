import { parseModule } from '../mod-format/parseModule';
import { serializeModule } from '../mod-format/serializeModule';
import { getSongTiming } from '../playback/songTiming';
import { createCopperBars } from './copperBars';
import { createNeonHarbour } from './neonHarbour';

describe.each([createNeonHarbour(), createCopperBars()])('$name', (module) => {
  test('lasts about a minute', () => {
    expect(Math.abs(getSongTiming(module).durationSeconds - 60)).toBeLessThan(6);
  });

  test('has notes on every channel of every pattern', () => {
    for (const pattern of module.patterns) {
      const usedChannels = pattern[0].filter((_, index) =>
        pattern.some((row) => row[index].period),
      );
      expect(usedChannels).toHaveLength(module.channelCount);
    }
  });

  test('keeps its patterns when saved', () => {
    expect(parseModule(serializeModule(module)).patterns).toEqual(module.patterns);
  });
});
