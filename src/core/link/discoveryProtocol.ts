import { type Endpoint, parseOctets } from './addresses';
import { type ByteReader, DatagramError } from './ByteReader';
import type { ByteWriter } from './ByteWriter';
import { getRequiredEntry, type Payload, readHeader, readPayload, startMessage } from './framing';
import type { LinkId } from './LinkId';
import { isValidBeatDuration, type Timeline } from './timeline';

export const DISCOVERY_MAGIC = '_asdp_v\x01';

const TYPE_CODES = { alive: 1, response: 2, byeBye: 3 } as const;

export type StartStopState = Readonly<{
  isPlaying: boolean;
  /** When the change applies. */
  microbeats: number;
  /** When the change was made, in session time. The newest state has priority. */
  timestampUs: number;
}>;

export type NodeState = Readonly<{
  sessionId: LinkId;
  timeline: Timeline;
  /** Absent before Link 3. */
  startStop?: StartStopState;
  measurementEndpoint: Endpoint;
  audioEndpoint?: Endpoint;
}>;

export type StateMessage = Readonly<{
  type: 'alive' | 'response';
  nodeId: LinkId;
  ttlSeconds: number;
  state: NodeState;
}>;

export type DiscoveryMessage = StateMessage | Readonly<{ type: 'byeBye'; nodeId: LinkId }>;

export function readDiscoveryMessage(reader: ByteReader): DiscoveryMessage {
  const { typeCode, ttlSeconds, nodeId } = readHeader(reader);
  const payload = readPayload(reader);
  switch (typeCode) {
    case TYPE_CODES.alive:
      return { type: 'alive', nodeId, ttlSeconds, state: readNodeState(payload) };
    case TYPE_CODES.response:
      return { type: 'response', nodeId, ttlSeconds, state: readNodeState(payload) };
    case TYPE_CODES.byeBye:
      return { type: 'byeBye', nodeId };
    default:
      throw new DatagramError(`discovery type must be in 1..3, got ${typeCode}`);
  }
}

function readNodeState(payload: Payload): NodeState {
  const startStopEntry = payload.get('stst');
  const audioEntry = payload.get('aep4');
  return {
    sessionId: getRequiredEntry(payload, 'sess').readId(),
    timeline: readTimeline(getRequiredEntry(payload, 'tmln')),
    startStop: startStopEntry && readStartStop(startStopEntry),
    measurementEndpoint: readEndpoint(getRequiredEntry(payload, 'mep4')),
    audioEndpoint: audioEntry && readEndpoint(audioEntry),
  };
}

function readTimeline(reader: ByteReader): Timeline {
  const beatDurationUs = reader.readInt64();
  if (!isValidBeatDuration(beatDurationUs)) {
    throw new DatagramError(`tempo must be in 20..999 BPM, got ${beatDurationUs} us per beat`);
  }
  return { beatDurationUs, originMicrobeats: reader.readInt64(), originTimeUs: reader.readInt64() };
}

function readStartStop(reader: ByteReader): StartStopState {
  return {
    isPlaying: reader.readUint8() !== 0,
    microbeats: reader.readInt64(),
    timestampUs: reader.readInt64(),
  };
}

function readEndpoint(reader: ByteReader): Endpoint {
  return { address: reader.readBytes(4).join('.'), port: reader.readUint16() };
}

export function encodeDiscoveryMessage(message: DiscoveryMessage): Uint8Array {
  const writer = startMessage(DISCOVERY_MAGIC, {
    typeCode: TYPE_CODES[message.type],
    ttlSeconds: message.type === 'byeBye' ? 0 : message.ttlSeconds,
    nodeId: message.nodeId,
  });
  if (message.type !== 'byeBye') writeNodeState(writer, message.state);
  return writer.getBytes();
}

function writeNodeState(writer: ByteWriter, state: NodeState): void {
  const { sessionId, timeline, startStop, measurementEndpoint, audioEndpoint } = state;
  writer.writeEntry('tmln', () => writeTimeline(writer, timeline));
  writer.writeEntry('sess', () => writer.writeLatin1(sessionId));
  if (startStop) writer.writeEntry('stst', () => writeStartStop(writer, startStop));
  writer.writeEntry('mep4', () => writeEndpoint(writer, measurementEndpoint));
  if (audioEndpoint) writer.writeEntry('aep4', () => writeEndpoint(writer, audioEndpoint));
}

function writeTimeline(writer: ByteWriter, timeline: Timeline): void {
  writer
    .writeInt64(timeline.beatDurationUs)
    .writeInt64(timeline.originMicrobeats)
    .writeInt64(timeline.originTimeUs);
}

function writeStartStop(writer: ByteWriter, startStop: StartStopState): void {
  writer
    .writeUint8(Number(startStop.isPlaying))
    .writeInt64(startStop.microbeats)
    .writeInt64(startStop.timestampUs);
}

function writeEndpoint(writer: ByteWriter, { address, port }: Endpoint): void {
  writer.writeBytes(parseOctets(address)).writeUint16(port);
}
