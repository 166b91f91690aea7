// A minor, 118 BPM. Channels: kick, snare, bass, hats, strings, arpeggio, melody, echo.

import type { Module } from '../mod-format/Module';
import { PRESETS, type PresetSample } from './presetSamples';
import {
  assembleSong,
  createEchoTrack,
  EMPTY_BAR,
  fillEmptyRows,
  mergeTracks,
  parseTrack,
  type Track,
} from './songNotation';

const { kick, snare, clap, closedHat, openHat, crash, tom, rubberBass, sawBass } = PRESETS;
const { choirPad, minorStrings, majorStrings, pluck, glassBell, pulseLead, sawLead } = PRESETS;

type Chord = { strings: PresetSample; bass: string; root: string; arpeggio: string[] };

const A_MINOR = {
  strings: minorStrings,
  bass: 'A-1',
  root: 'A-2',
  arpeggio: ['E-2', 'A-2', 'C-3'],
};
const C_MAJOR = {
  strings: majorStrings,
  bass: 'C-2',
  root: 'C-3',
  arpeggio: ['E-2', 'G-2', 'C-3'],
};
const D_MINOR = {
  strings: minorStrings,
  bass: 'D-1',
  root: 'D-2',
  arpeggio: ['F-2', 'A-2', 'D-3'],
};
const E_MINOR = {
  strings: minorStrings,
  bass: 'E-1',
  root: 'E-2',
  arpeggio: ['E-2', 'G-2', 'B-2'],
};
const F_MAJOR = {
  strings: majorStrings,
  bass: 'F-1',
  root: 'F-2',
  arpeggio: ['F-2', 'A-2', 'C-3'],
};
const G_MAJOR = {
  strings: majorStrings,
  bass: 'G-1',
  root: 'G-2',
  arpeggio: ['D-2', 'G-2', 'B-2'],
};

const VERSE_CHORDS = [A_MINOR, F_MAJOR, C_MAJOR, G_MAJOR];
const BRIDGE_CHORDS = [D_MINOR, E_MINOR, F_MAJOR, G_MAJOR];
const CHORUS_CHORDS = [F_MAJOR, G_MAJOR, E_MINOR, A_MINOR];
const CADENCE_CHORDS = [F_MAJOR, G_MAJOR, A_MINOR, A_MINOR];

const QUARTER_NOTES = 'C-3 . . . C-3 . . . C-3 . . . C-3';
const BACKBEAT = '. . . . C-3 . . . . . . . C-3';
const FADE_OUT = ':A01 . :A01 . :A01 . :A01 . :A01 . :A01 . :A01 :A01 :A01 :C00';

const INTRO_MELODY = [
  'E-3 . . A-3 . . E-3 . C-3 . . . B-2 . C-3',
  'A-2 . . C-3 . . F-3 . E-3 . . . C-3',
  'E-3 . . G-3 . . E-3 . C-3 . . . D-3 . E-3',
  'D-3 . . B-2 . . G-2',
];
const FIRST_VERSE_MELODY = [
  'E-3 . . . . . D-3 . C-3 . . . A-2 . . :A04',
  'C-3 . . . . . A-2 . . . :A03 :A03 G-2 . A-2',
  'E-3 . . . . . D-3 . C-3 . . . E-3 . G-3',
  'D-3 . . . . . . . :602 :602 :602 :602 B-2 . D-3',
];
const SECOND_VERSE_MELODY = [
  'E-3 . . . . . D-3 . C-3 . . . A-2 . C-3',
  'F-3 . . . . . E-3 . C-3 . . :A04 A-2 . C-3',
  'G-3 . . . . . E-3 . C-3 . . . D-3 . E-3',
  'D-3 . . . . . B-2 . G-2 . . . :A04 :A04',
];
const BRIDGE_MELODY = [
  'F-3 . . . . . . . . . . . E-3 . D-3',
  'G-3 . . . . . . . . . . . E-3',
  'A-3 . . . . . . . . . . . G-3 . A-3',
  'B-3 . . . . . . . . . . . :A02 :A02 :A02 :A02',
];
const CHORUS_MELODY = [
  'A-3 . :A06 A-3 . . G-3 . F-3 . . . E-3 . F-3',
  'G-3 . . . . . D-3 . . . :A04 :A04 D-3 . E-3 F-3',
  'G-3 . :A06 G-3 . . E-3 . B-2 . . . E-3 . D-3',
  'C-3 . . . . . B-2 . A-2 . . :A06 C-3 . E-3',
];
const CADENCE_MELODY = [
  'A-3 . :A06 A-3 . . G-3 . F-3 . . . E-3 . F-3',
  'G-3 . . . . . B-3 . . . . :A06 A-3 . G-3',
  'A-3 . . . . . . . . . . :A06 E-3 . G-3',
  'A-3 . . . . . :601 :601 :602 :602 :602 :602 :C00',
];
const OUTRO_MELODY = ['A-3 . . F-3 . . C-3 . A-2', 'G-3 . . D-3 . . B-2 . G-2', 'A-2', '.'];

function createStrings(chords: Chord[]): Track {
  return chords.flatMap(({ strings, root }) => parseTrack(strings, root));
}

/** Dips on every kick, like a side-chain compressor. */
function createDuckedStrings(chords: Chord[]): Track {
  const swell = ':A30 :A30 :A10';
  return chords.flatMap(({ strings, root }) =>
    parseTrack(strings, `${root}:C10 ${swell} :C10 ${swell} :C10 ${swell} :C10 ${swell}`),
  );
}

function createArpeggio(chords: Chord[]): Track {
  return chords.flatMap(({ arpeggio: [low, middle, high] }) => {
    const triad = `${high} ${low}:C12 ${middle}:C18`;
    return parseTrack(pluck, `${triad} ${triad} ${high} ${middle}:C12 `.repeat(2));
  });
}

function createSyncopatedBass(chords: Chord[]): Track {
  return chords.flatMap(({ bass, root }) =>
    parseTrack(rubberBass, `${bass} . ${bass}:C20 ${root} . . ${bass} ${bass}:C18 `.repeat(2)),
  );
}

function createOctaveBass(chords: Chord[]): Track {
  return chords.flatMap(({ bass, root }) =>
    parseTrack(sawBass, `${bass} :A08 ${root} ${bass}:A06 `.repeat(4)),
  );
}

function createClosedHats(): Track {
  return parseTrack(closedHat, 'C-3:C14 . C-3 C-3:C0C '.repeat(4));
}

function createCrash(): Track {
  return parseTrack(crash, 'C-3', '.', '.', '.');
}

function createMelodyWithEcho(preset: PresetSample, bars: string[]): Track[] {
  const melody = parseTrack(preset, ...bars);
  const hasVibrato = preset !== glassBell;
  return [hasVibrato ? fillEmptyRows(melody, '461') : melody, createEchoTrack(melody, 'C0E')];
}

function createIntro(): Track[] {
  return [
    parseTrack(kick, 'C-3 . . . . . . . C-3 . . C-3:C20'),
    parseTrack(
      clap,
      ':F76 . . . C-3 . . . . . . . C-3',
      BACKBEAT,
      BACKBEAT,
      `${BACKBEAT} . C-3 C-3`,
    ),
    createSyncopatedBass(VERSE_CHORDS),
    createClosedHats(),
    createStrings(VERSE_CHORDS),
    createArpeggio(VERSE_CHORDS),
    ...createMelodyWithEcho(glassBell, INTRO_MELODY),
  ];
}

function createVerse(melody: string[]): Track[] {
  return [
    parseTrack(kick, QUARTER_NOTES),
    parseTrack(snare, BACKBEAT, `${BACKBEAT} . . C-3:C14`),
    createSyncopatedBass(VERSE_CHORDS),
    createClosedHats(),
    createStrings(VERSE_CHORDS),
    createArpeggio(VERSE_CHORDS),
    ...createMelodyWithEcho(pulseLead, melody),
  ];
}

function createBridge(): Track[] {
  const snareRoll = [
    'C-3:C08 . . . C-3:C0A . . . C-3:C0C . . . C-3:C0E . C-3:C10',
    'C-3:C12 . C-3:C14 . C-3:C18 . C-3:C1C . C-3:C20 C-3:C24 C-3:C28 C-3:C2C C-3 C-3 C-3:E93 C-3:E93',
  ];
  return [
    createCrash(),
    parseTrack(snare, '.', '.', ...snareRoll),
    BRIDGE_CHORDS.flatMap(({ root }) => parseTrack(sawBass, `${root}:C20`)),
    parseTrack(closedHat, '. . C-3:C14 . '.repeat(4)),
    createStrings(BRIDGE_CHORDS),
    createArpeggio(BRIDGE_CHORDS),
    ...createMelodyWithEcho(choirPad, BRIDGE_MELODY),
  ];
}

function createChorus(chords: Chord[], melody: string[], tomFill: string): Track[] {
  const toms = parseTrack(tom, '.', '.', '.', tomFill);
  return [
    parseTrack(kick, QUARTER_NOTES),
    mergeTracks(createCrash(), toms, parseTrack(snare, BACKBEAT)),
    createOctaveBass(chords),
    mergeTracks(
      parseTrack(openHat, '. . C-3 . '.repeat(4)),
      parseTrack(closedHat, 'C-3:C18 C-3:C0C . . '.repeat(4)),
    ),
    createDuckedStrings(chords),
    createArpeggio(chords),
    ...createMelodyWithEcho(sawLead, melody),
  ];
}

function createOutro(): Track[] {
  const chords = [F_MAJOR, G_MAJOR, A_MINOR];
  return [
    parseTrack(
      kick,
      'C-3 . . . . . . . C-3',
      'C-3 . . . . . . . C-3 . . . . . C-3:C20',
      'C-3',
      '.',
    ),
    parseTrack(crash, 'C-3', '.', 'A-2', '.'),
    parseTrack(sawBass, 'F-1', 'G-1', 'A-1', FADE_OUT),
    parseTrack(clap, BACKBEAT, BACKBEAT, '.', '.'),
    [...createStrings(chords), ...parseTrack(minorStrings, FADE_OUT)],
    [...createArpeggio(chords), ...EMPTY_BAR],
    ...createMelodyWithEcho(glassBell, OUTRO_MELODY),
  ];
}

export function createNeonHarbour(): Module {
  return assembleSong({
    name: 'Neon Harbour',
    channelCount: 8,
    orders: [0, 1, 2, 3, 4, 4, 5, 6],
    patterns: [
      createIntro(),
      createVerse(FIRST_VERSE_MELODY),
      createVerse(SECOND_VERSE_MELODY),
      createBridge(),
      createChorus(CHORUS_CHORDS, CHORUS_MELODY, '. . . . . . . . . . . . . . E-3 A-2'),
      createChorus(CADENCE_CHORDS, CADENCE_MELODY, '. . . . . . . . A-3 A-3 E-3 E-3 . C-3 A-2 E-2'),
      createOutro(),
    ],
  });
}
