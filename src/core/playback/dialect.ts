// A file does not name the tracker that wrote it, so playback infers the rules from its content.
import { Effect } from '../mod-format/Effect';
import type { Module, Pattern } from '../mod-format/Module';
import { MAX_PERIOD, MIN_PERIOD } from '../mod-format/periodTable';
import { MIN_BPM } from '../mod-format/tempo';

export const PROTRACKER_CHANNEL_COUNT = 4;

const HALF_RANGE_MAX_PANNING = 0x80;
const HALF_RANGE_SURROUND_PANNING = 0xa4;
const FULL_RANGE_MAX_PANNING = 0xff;
const SOUNDTRACKER_RESTART_BYTE = 120;
const NOISETRACKER_TAGS = ['N.T.', 'M&K!', 'FLT4'];

export type Dialect = Readonly<{
  /** False selects FastTracker's rules. */
  isProTracker: boolean;
  /** The `8xx` parameter that pans fully right. */
  maxPanning: number;
}>;

type PatternFeatures = Record<'extendedPeriod' | 'fullRangePanning' | 'speedAndBpmRow', boolean>;

/** An edit replaces one pattern, so only that one is scanned again. */
const featureCache = new WeakMap<Pattern, PatternFeatures>();

function scanPattern(pattern: Pattern): PatternFeatures {
  const features = { extendedPeriod: false, fullRangePanning: false, speedAndBpmRow: false };
  for (const row of pattern) {
    let hasSpeed = false;
    let hasBpm = false;
    for (const { period, effect, parameter } of row) {
      if (period !== 0) features.extendedPeriod ||= period < MIN_PERIOD || period > MAX_PERIOD;
      if (effect === Effect.SetPanning) {
        features.fullRangePanning ||=
          parameter > HALF_RANGE_MAX_PANNING && parameter !== HALF_RANGE_SURROUND_PANNING;
      } else if (effect === Effect.SetTempo) {
        hasSpeed ||= parameter < MIN_BPM;
        hasBpm ||= parameter >= MIN_BPM;
        features.speedAndBpmRow ||= hasSpeed && hasBpm;
      }
    }
  }
  return features;
}

function hasFeature(module: Module, featureName: keyof PatternFeatures): boolean {
  return module.patterns.some((pattern) => {
    const features = featureCache.get(pattern) ?? scanPattern(pattern);
    featureCache.set(pattern, features);
    return features[featureName];
  });
}

export function isProTrackerModule(module: Module): boolean {
  return module.channelCount === PROTRACKER_CHANNEL_COUNT && !hasFeature(module, 'extendedPeriod');
}

export function detectDialect(module: Module): Dialect {
  const isFullRange = hasFeature(module, 'fullRangePanning');
  return {
    isProTracker: isProTrackerModule(module),
    maxPanning: isFullRange ? FULL_RANGE_MAX_PANNING : HALF_RANGE_MAX_PANNING,
  };
}

/** A row that sets both speed and BPM comes from a tracker that has both. */
export function isVBlankPossible(module: Module): boolean {
  return !hasFeature(module, 'speedAndBpmRow');
}

/** Trackers before ProTracker ignore `F00`, and their songs continue after it. */
export function isStopEffectIgnored({ source }: Module): boolean {
  if (!source) return false;
  return NOISETRACKER_TAGS.includes(source.tag) || source.restartByte === SOUNDTRACKER_RESTART_BYTE;
}

/** ProTracker writes 127 and Soundtracker 120 to the restart byte; neither is a position. */
export function getRestartPosition({ source, orders }: Module): number {
  const restartByte = source?.restartByte ?? 0;
  return restartByte < Math.min(orders.length, SOUNDTRACKER_RESTART_BYTE) ? restartByte : 0;
}
