import {
  collectAudio,
  createPcm16Noise,
  hashSamples,
  streamAudio,
} from '../../../test/support/link/audio';
import { SimulatedNetwork } from '../../../test/support/link/SimulatedNetwork';

/** More than the discovery and announcements of one second, less than 50 ms of audio. */
const MAX_IDLE_BYTE_COUNT = 8000;

let network;
let sender;
let receiver;

function subscribeToSender(listener = () => {}) {
  const unsubscribe = receiver.session.receiveAudio(receiver.state.audioChannels[0].id, listener);
  jest.advanceTimersByTime(50);
  return unsubscribe;
}

function measureSentBytesPerSecond() {
  sender.host.sentByteCount = 0;
  streamAudio(sender, createPcm16Noise(1));
  return sender.host.sentByteCount;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  network = new SimulatedNetwork();
  sender = network.startPeer(125);
  receiver = network.startPeer(125);
  sender.session.setAudioEnabled(true);
  receiver.session.setAudioEnabled(true);
  jest.advanceTimersByTime(1000);
});

test("a peer's channel is listed with the peer's name", () => {
  expect(receiver.state.audioChannels).toMatchObject([{ name: 'Main', peerName: 'Peer 1' }]);
});

test.each([
  ['its peer disables audio', () => sender.session.setAudioEnabled(false)],
  ['its peer leaves', () => sender.session.stop()],
  ['this peer disables audio', () => receiver.session.setAudioEnabled(false)],
])('a channel disappears when %s', (_, removeChannel) => {
  removeChannel();
  jest.advanceTimersByTime(300);
  expect(receiver.state.audioChannels).toEqual([]);
});

test('10 s of stereo arrive bit-exactly over a network that reorders datagrams', () => {
  const channelData = createPcm16Noise(10);
  const collector = collectAudio();
  subscribeToSender(collector.onAudio);
  network.jitterMs = 8;
  streamAudio(sender, channelData);
  expect(collector.getChannelData().map(hashSamples)).toEqual(channelData.map(hashSamples));
});

test('packet loss shifts no frame', () => {
  const [left, right] = createPcm16Noise(1);
  const collector = collectAudio();
  subscribeToSender((audio) => {
    collector.onAudio(audio);
    network.lossRate = 0.1;
  });
  streamAudio(sender, [left, right]);
  const [receivedLeft] = collector.getChannelData();
  const wrongSamples = receivedLeft.filter((sample, index) => sample !== left[index]);
  expect(new Set(wrongSamples)).toEqual(new Set([0]));
});

test('no audio is sent without a request', () => {
  expect(measureSentBytesPerSecond()).toBeLessThan(MAX_IDLE_BYTE_COUNT);
});

test('unsubscribing stops the stream', () => {
  const unsubscribe = subscribeToSender();
  unsubscribe();
  jest.advanceTimersByTime(5);
  expect(measureSentBytesPerSecond()).toBeLessThan(MAX_IDLE_BYTE_COUNT);
});

test('the stream to a silent peer expires', () => {
  subscribeToSender();
  receiver.host.isConnected = false;
  jest.advanceTimersByTime(6500);
  expect(measureSentBytesPerSecond()).toBeLessThan(MAX_IDLE_BYTE_COUNT);
});
