import fc from 'fast-check';

import { CAPTURED_DATAGRAMS, parseHex } from '../../../test/support/link/capturedDatagrams';
import { corruptedDatagramArbitrary } from '../../../test/support/link/corruptedDatagrams';
import { decodeSamples } from './audioBuffer';
import { encodeAudioMessage } from './audioProtocol';
import { decodeDatagram } from './decodeDatagram';
import { encodeDiscoveryMessage } from './discoveryProtocol';
import { encodeMeasurementMessage } from './measurementProtocol';

const NODE_ID = '\\[?1LPib';

const EXPECTED_FIELDS = {
  alive: {
    nodeId: NODE_ID,
    ttlSeconds: 5,
    state: {
      sessionId: NODE_ID,
      timeline: { beatDurationUs: 600_000, originMicrobeats: 0xd7062, originTimeUs: 0 },
      startStop: { isPlaying: false, microbeats: 0, timestampUs: 0 },
      measurementEndpoint: { address: '10.77.0.2', port: 44_322 },
      audioEndpoint: { address: '10.77.0.2', port: 35_042 },
    },
  },
  byeBye: { nodeId: NODE_ID },
  ping: { pingTimes: { hostTimeUs: 0x12766c68, previousSessionTimeUs: 0x59a9 } },
  pong: {
    sessionId: NODE_ID,
    sessionTimeUs: 0xf0355,
    pingTimes: { hostTimeUs: 0x12793926, previousSessionTimeUs: 0xef789 },
  },
  announcement: {
    nodeId: NODE_ID,
    announcement: {
      sessionId: NODE_ID,
      peerName: 'Reference',
      channels: [{ name: 'Ramp', id: '<qDpXAKa' }],
      hostTimeUs: 0x6648a0aecc8e1,
    },
  },
  channelRequest: { nodeId: NODE_ID, channelId: 'nC\xe7V#M\xaeh' },
  audioBuffer: {
    nodeId: 'bX)5l-,/',
    buffer: {
      channelId: 'yph&yl~6',
      sessionId: 'bX)5l-,/',
      chunks: [
        { sequenceNumber: 1, frameCount: 125, microbeats: 0x807d99, beatDurationUs: 640_000 },
      ],
      sampleRate: 48_000,
      channelCount: 2,
      sampleBytes: CAPTURED_DATAGRAMS.audioBuffer.subarray(-500),
    },
  },
};

function replaceBytes(type, offset, hex) {
  const bytes = CAPTURED_DATAGRAMS[type].slice();
  bytes.set(parseHex(hex), offset);
  return bytes;
}

describe.each([
  ['alive', encodeDiscoveryMessage],
  ['byeBye', encodeDiscoveryMessage],
  ['ping', encodeMeasurementMessage],
  ['pong', encodeMeasurementMessage],
  ['announcement', encodeAudioMessage],
  ['channelRequest', encodeAudioMessage],
  ['audioBuffer', encodeAudioMessage],
])('the captured %s', (type, encodeMessage) => {
  const message = { type, ...EXPECTED_FIELDS[type] };

  test('decodes to its fields', () => {
    expect(decodeDatagram(CAPTURED_DATAGRAMS[type])).toEqual(message);
  });

  test('encodes to the same bytes', () => {
    expect(encodeMessage(message)).toEqual(CAPTURED_DATAGRAMS[type]);
  });
});

test('the captured audio decodes to a rising left and a falling right side', () => {
  const { channelData } = decodeSamples(decodeDatagram(CAPTURED_DATAGRAMS.audioBuffer).buffer);
  expect(channelData.map((samples) => samples[124] * 32_768)).toEqual([124, -124]);
});

test('negative origins survive a round trip', () => {
  const timeline = { beatDurationUs: 500_000, originMicrobeats: -1, originTimeUs: -(2 ** 40) - 3 };
  const { alive } = EXPECTED_FIELDS;
  const message = { ...alive, type: 'response', state: { ...alive.state, timeline } };
  expect(decodeDatagram(encodeDiscoveryMessage(message))).toEqual(message);
});

test('a peer name outside ASCII survives a round trip', () => {
  const announcement = { sessionId: NODE_ID, peerName: 'Büro’s 🎹', channels: [] };
  const message = { type: 'announcement', nodeId: NODE_ID, announcement };
  expect(decodeDatagram(encodeAudioMessage(message))).toEqual(message);
});

test('an entry with an unknown key is skipped', () => {
  const bytes = Uint8Array.of(...CAPTURED_DATAGRAMS.alive, ...parseHex('6172746c 00000002 0102'));
  expect(decodeDatagram(bytes)).toMatchObject(EXPECTED_FIELDS.alive);
});

test.each([
  ['no bytes', new Uint8Array(0)],
  ['another protocol version', replaceBytes('alive', 7, '02')],
  ['an unknown type', replaceBytes('alive', 8, '09')],
  ['another group', replaceBytes('alive', 10, '0001')],
  ['an entry that overruns it', CAPTURED_DATAGRAMS.alive.subarray(0, -1)],
  ['a tempo of zero', replaceBytes('alive', 28, '0000000000000000')],
  ['a negative tempo', replaceBytes('alive', 28, 'fffffffffff00000')],
  ['a beat above 2^52', replaceBytes('alive', 36, '7f')],
  ['a list longer than its entry', replaceBytes('announcement', 65, 'ffffffff')],
  ['a frame count that disagrees with its samples', replaceBytes('audioBuffer', 48, '007e')],
  ['an unknown codec', replaceBytes('audioBuffer', 66, '02')],
  ['a sample rate of zero', replaceBytes('audioBuffer', 67, '00000000')],
])('a datagram with %s is dropped', (_, bytes) => {
  expect(decodeDatagram(bytes)).toBeNull();
});

test('no corrupted or random datagram makes the decoder throw', () => {
  const datagramArbitrary = fc.oneof(corruptedDatagramArbitrary, fc.uint8Array());
  const property = fc.property(datagramArbitrary, (bytes) => {
    expect(() => decodeDatagram(bytes)).not.toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
