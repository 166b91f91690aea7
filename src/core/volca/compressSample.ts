import { type Job, scaleJobProgress } from '../common/Job';
import { BitWriter } from './BitWriter';
import { chooseFieldWidths, SELECTOR_WIDTH } from './fieldWidths';

const CHUNK_FRAME_COUNT = 2048;
export const CHUNK_HEADER_LENGTH = 6;

const ChunkMode = { Direct: 0x0000, Predicted: 0x4000, Raw: 0xe000 } as const;

type BitDepth = 8 | 16;

export type CompressedSample = Readonly<{
  bitDepth: BitDepth;
  frameCount: number;
  bytes: Uint8Array;
  hasRawChunk: boolean;
}>;

type ChunkBody = { mode: number; writer: BitWriter };

function encodeResiduals(values: number[], residuals: number[], bitDepth: BitDepth): BitWriter {
  const { widthTable, widths } = chooseFieldWidths(residuals, bitDepth);
  const selectableWidths = [...widthTable, bitDepth];
  const mostNegativeValue = -(1 << (bitDepth - 1));
  const writer = new BitWriter();
  let currentWidth: number = bitDepth;

  // The most negative value of a width ends a run. At full depth, one more bit tells it from data.
  function writeTerminator(): void {
    writer.writeBits(1 << (currentWidth - 1), currentWidth);
    if (currentWidth === bitDepth) writer.writeBits(1, 1);
  }

  for (const width of widthTable) writer.writeBits(width - 1, 4);
  writer.writeBits(0b11, SELECTOR_WIDTH);
  for (let index = 0; index < values.length; index++) {
    const width = widths[index];
    if (width !== currentWidth) {
      writeTerminator();
      const selector = selectableWidths.indexOf(width) - (width > currentWidth ? 1 : 0);
      writer.writeBits(selector, SELECTOR_WIDTH);
      currentWidth = width;
    }
    if (width < bitDepth) {
      writer.writeBits(residuals[index], width);
    } else {
      writer.writeBits(values[index], width);
      if (values[index] === mostNegativeValue) writer.writeBits(0, 1);
    }
  }
  writeTerminator();
  return writer;
}

function* encodeShortestBody(values: number[], bitDepth: BitDepth): Job<ChunkBody> {
  const predictionErrors = values.slice();
  for (let index = 2; index < values.length; index++) {
    predictionErrors[index] -= 2 * values[index - 1] - values[index - 2];
  }
  yield 0;
  const direct = encodeResiduals(values, values, bitDepth);
  yield 0.5;
  const predicted = encodeResiduals(values, predictionErrors, bitDepth);
  yield 1;
  const body =
    predicted.bitCount < direct.bitCount
      ? { mode: ChunkMode.Predicted, writer: predicted }
      : { mode: ChunkMode.Direct, writer: direct };
  if (body.writer.bitCount < values.length * bitDepth) return body;

  const writer = new BitWriter();
  for (const value of values) writer.writeBits(value, bitDepth);
  return { mode: ChunkMode.Raw, writer };
}

function encodeChunkHeader(frames: number[], { mode, writer }: ChunkBody): number[] {
  // A raw chunk declares two bytes per frame at every bit depth.
  const bodyLength = mode === ChunkMode.Raw ? 2 * frames.length : Math.ceil(writer.bitCount / 8);
  const checksum = frames.reduce((sum, frame) => sum + frame, 0) << 8;
  const header = new BitWriter();
  for (const field of [mode + frames.length, bodyLength, checksum]) header.writeBits(field, 16);
  return header.getBytes();
}

export function* compressSampleAtDepth(data: Int8Array, bitDepth: BitDepth): Job<CompressedSample> {
  const chunkCount = Math.ceil(data.length / CHUNK_FRAME_COUNT);
  const bytes = new Uint8Array(chunkCount * CHUNK_HEADER_LENGTH + (data.length * bitDepth) / 8);
  let byteCount = 0;
  let hasRawChunk = false;
  for (let start = 0; start < data.length; start += CHUNK_FRAME_COUNT) {
    const end = Math.min(start + CHUNK_FRAME_COUNT, data.length);
    const frames = Array.from(data.subarray(start, end));
    const values = frames.map((frame) => frame << (bitDepth - 8));
    const bodyJob = encodeShortestBody(values, bitDepth);
    const body = yield* scaleJobProgress(bodyJob, start / data.length, end / data.length);
    const chunk = encodeChunkHeader(frames, body).concat(body.writer.getBytes());
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
    hasRawChunk ||= body.mode === ChunkMode.Raw;
  }
  return { bitDepth, frameCount: data.length, bytes: bytes.slice(0, byteCount), hasRawChunk };
}

/**
 * Compresses without loss. The wrong length in a raw 8-bit chunk displaces the gaps in which the
 * device erases its flash memory, so a sample with such a chunk is sent at 16 bits.
 */
export function* compressSample(data: Int8Array): Job<CompressedSample> {
  const compressed = yield* scaleJobProgress(compressSampleAtDepth(data, 8), 0, 0.5);
  if (!compressed.hasRawChunk) return compressed;
  return yield* scaleJobProgress(compressSampleAtDepth(data, 16), 0.5, 1);
}
