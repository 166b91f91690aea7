import { BASE_SAMPLE_RATE } from '../mod-format/notes';
import {
  createFilter,
  createOscillator,
  getDecay,
  MIDDLE_C_HZ,
  renderLoop,
  renderOneShot,
  type SynthesizedSound,
  TUNED_LOOP_LENGTH,
  TWO_PI,
} from './synthesis';

// Only 11 semitones lie above C-3, so each sound is rendered near the top of its register.
const BASS_HZ = MIDDLE_C_HZ / 2;
const LEAD_HZ = MIDDLE_C_HZ * 2;

const LEAD_LOOP_LENGTH = 3 * TUNED_LOOP_LENGTH;
const PAD_LOOP_LENGTH = 6 * TUNED_LOOP_LENGTH;

// One cycle per loop: every frequency in a loop is a multiple of this, detuning included.
const LEAD_LOOP_HZ = BASE_SAMPLE_RATE / LEAD_LOOP_LENGTH;
const PAD_LOOP_HZ = BASE_SAMPLE_RATE / PAD_LOOP_LENGTH;

/** The formants of the vowel "ah" at middle C. */
const CHOIR_HARMONICS = [1, 0.55, 0.8, 0.5, 0.16, 0.04, 0.02, 0.02, 0.04, 0.1, 0.09, 0.03];

function createSawOscillator(harmonicCount: number): (phase: number) => number {
  return createOscillator(harmonicCount, (harmonic) => 1 / harmonic);
}

function getPadFrequency(semitoneCount: number): number {
  return Math.round((MIDDLE_C_HZ * 2 ** (semitoneCount / 12)) / PAD_LOOP_HZ) * PAD_LOOP_HZ;
}

export function synthesizeRubberBass(): SynthesizedSound {
  return renderOneShot(0.42, (time) => {
    const angle = TWO_PI * BASS_HZ * time;
    const modulationIndex = 1.1 + 3.4 * getDecay(time, 0.16);
    return Math.sin(angle + modulationIndex * Math.sin(2 * angle)) * getDecay(time, 0.7);
  });
}

export function synthesizeSawBass(): SynthesizedSound {
  const readSaw = createSawOscillator(28);
  const applyFilter = createFilter('lowPass', 2);
  return renderLoop(0.2, TUNED_LOOP_LENGTH, (time) => {
    const decay = getDecay(time, 0.18);
    const filtered = applyFilter(readSaw(BASS_HZ * time), 750 + 2200 * decay);
    return Math.tanh(filtered * (0.45 + 0.4 * decay));
  });
}

export function synthesizeSubBass(): SynthesizedSound {
  return renderLoop(0.08, TUNED_LOOP_LENGTH, (time) =>
    Math.tanh(Math.sin(TWO_PI * BASS_HZ * time) * (1.3 + 2 * getDecay(time, 0.08))),
  );
}

/** The difference of two saws is a pulse whose width is their phase offset. */
export function synthesizePulseLead(): SynthesizedSound {
  const readSaw = createSawOscillator(13);
  return renderLoop(0, LEAD_LOOP_LENGTH, (time) => {
    const pulseWidth = 0.32 + 0.13 * Math.sin(TWO_PI * LEAD_LOOP_HZ * time);
    const phase = LEAD_HZ * time;
    return readSaw(phase + 1 - pulseWidth / 2) - readSaw(phase + pulseWidth / 2);
  });
}

export function synthesizeSawLead(): SynthesizedSound {
  const readSaw = createSawOscillator(13);
  return renderLoop(0, LEAD_LOOP_LENGTH, (time) => {
    const sharpVoice = readSaw((LEAD_HZ + LEAD_LOOP_HZ) * time + 0.13);
    const flatVoice = readSaw((LEAD_HZ - LEAD_LOOP_HZ) * time + 0.41);
    return readSaw(LEAD_HZ * time) + 0.45 * (sharpVoice + flatVoice);
  });
}

export function synthesizePluck(): SynthesizedSound {
  const readSaw = createSawOscillator(13);
  const applyFilter = createFilter('lowPass', 1.5);
  return renderOneShot(0.3, (time) => {
    const cutoffHz = 600 + 2400 * getDecay(time, 0.25);
    return applyFilter(readSaw(LEAD_HZ * time), cutoffHz) * getDecay(time, 0.36);
  });
}

export function synthesizeGlassBell(): SynthesizedSound {
  return renderOneShot(0.8, (time) => {
    const angle = TWO_PI * LEAD_HZ * time;
    const modulationIndex = 1.5 * getDecay(time, 0.7);
    return Math.sin(angle + modulationIndex * Math.sin(5 * angle)) * getDecay(time, 0.95);
  });
}

export function synthesizeChoirPad(): SynthesizedSound {
  const readVoice = createOscillator(
    CHOIR_HARMONICS.length,
    (harmonic) => CHOIR_HARMONICS[harmonic - 1],
  );
  return renderLoop(0.12, PAD_LOOP_LENGTH, (time) => {
    const sharpVoice = readVoice((MIDDLE_C_HZ + PAD_LOOP_HZ) * time + 0.13);
    const flatVoice = readVoice((MIDDLE_C_HZ - PAD_LOOP_HZ) * time + 0.41);
    const voices = readVoice(MIDDLE_C_HZ * time) + 0.55 * (sharpVoice + flatVoice);
    return voices * (1 - getDecay(time, 0.12));
  });
}

/** A triad on C. `thirdSemitoneCount` is 3 for minor and 4 for major. */
export function synthesizeStringChord(thirdSemitoneCount: number): SynthesizedSound {
  const readVoice = createOscillator(12, (harmonic) => harmonic ** -1.3);
  const [rootHz, thirdHz, fifthHz] = [0, thirdSemitoneCount, 7].map(getPadFrequency);
  const readDetunedPair = (frequency: number, time: number): number =>
    readVoice(frequency * time) + 0.4 * readVoice((frequency + PAD_LOOP_HZ) * (time + 1));
  return renderLoop(0.15, PAD_LOOP_LENGTH, (time) => {
    const chord =
      readDetunedPair(rootHz, time) +
      readDetunedPair(thirdHz, time) +
      readDetunedPair(fifthHz, time);
    return chord * (1 - getDecay(time, 0.15));
  });
}
