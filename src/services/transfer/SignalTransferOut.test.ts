import fc from 'fast-check';

import { FakeFileExchange } from '../../../dev/fakes/FakeFileExchange';
import { demodulateSyro } from '../../../test/support/demodulateSyro';
import { generateWaveform } from '../../../test/support/syroWaveforms';
import { completeJob } from '../../core/common/Job';
import { encodeItems } from '../../core/volca/encodeItems';
import { CancellationError } from '../jobs/runSlicedJob';
import { SignalTransferOut } from './SignalTransferOut';

let fileExchange, playedSignal, transferOut;

beforeEach(() => {
  playedSignal = null;
  fileExchange = new FakeFileExchange();
  transferOut = new SignalTransferOut(fileExchange, async (uri) => {
    playedSignal = fileExchange.getFile(uri).bytes;
  });
});

function sendSample(data, onRenderProgress = () => {}) {
  const items = completeJob(encodeItems([{ kind: 'sample', slot: 7, sampleRate: 16_574, data }]));
  return transferOut.send({ items, onRenderProgress, onSendProgress() {} });
}

test.each(['silence', 'triangle', 'decay', 'noise', 'alternating'])(
  'a receiver recovers the %s waveform and its slot',
  async (name) => {
    const data = generateWaveform(name, 4200);
    await sendSample(data);
    expect(demodulateSyro(playedSignal)).toEqual([{ slot: 7, rateWord: 8689, data }]);
  },
);

test('any sample is sent without loss', async () => {
  const level = fc.oneof(fc.integer({ min: -128, max: 127 }), fc.integer({ min: -2, max: 2 }));
  const isLossless = fc.asyncProperty(
    fc.array(level, { minLength: 1, maxLength: 300, size: 'max' }),
    async (levels) => {
      await sendSample(Int8Array.from(levels));
      expect([...demodulateSyro(playedSignal)[0].data]).toEqual(levels);
    },
  );
  await fc.assert(isLossless, { seed: 1, numRuns: 25 });
});

test('the WAV header declares the length of the signal', async () => {
  await sendSample(generateWaveform('decay', 5000));
  expect(Buffer.from(playedSignal).readUInt32LE(40)).toBe(playedSignal.length - 44);
});

test('the signal file is deleted after playing', async () => {
  await sendSample(generateWaveform('triangle', 100));
  expect(fileExchange.files.size).toBe(0);
});

test('cancelling during rendering plays nothing and leaves no file', async () => {
  // Every clock reading ends a slice.
  let timeMs = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 10));
  const result = sendSample(generateWaveform('noise', 5000), () => transferOut.cancel());
  clock.mockRestore();
  await expect(result).rejects.toThrow(CancellationError);
  expect(playedSignal).toBeNull();
  expect(fileExchange.files.size).toBe(0);
});
