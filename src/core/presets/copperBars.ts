// D minor, 138 BPM. Channels: drums, bass, arpeggio chords, melody.

import type { Module } from '../mod-format/Module';
import { PRESETS } from './presetSamples';
import { assembleSong, fillEmptyRows, mergeTracks, parseTrack, type Track } from './songNotation';

const { kick, snare, closedHat, openHat, crash, tom } = PRESETS;
const { rubberBass, subBass, pulseLead, sawLead, pluck, glassBell } = PRESETS;

/** `arpeggio` is the effect that spells the chord upward from `voicing`. */
type Chord = { bass: string; octave: string; voicing: string; arpeggio: string };

const D_MINOR = { bass: 'D-2', octave: 'D-3', voicing: 'D-2', arpeggio: '037' };
const B_FLAT_MAJOR = { bass: 'A#1', octave: 'A#2', voicing: 'D-2', arpeggio: '038' };
const F_MAJOR = { bass: 'F-1', octave: 'F-2', voicing: 'C-2', arpeggio: '059' };
const C_MAJOR = { bass: 'C-2', octave: 'C-3', voicing: 'C-2', arpeggio: '047' };
const G_MINOR = { bass: 'G-1', octave: 'G-2', voicing: 'D-2', arpeggio: '058' };
const A_MAJOR = { bass: 'A-1', octave: 'A-2', voicing: 'C#2', arpeggio: '038' };

const THEME_CHORDS = [D_MINOR, B_FLAT_MAJOR, F_MAJOR, C_MAJOR];
const ANSWER_CHORDS = [D_MINOR, B_FLAT_MAJOR, G_MINOR, A_MAJOR];
const BRIDGE_CHORDS = [G_MINOR, D_MINOR, B_FLAT_MAJOR, A_MAJOR];

const INTRO_MELODY = [
  'D-3:F8A . . A-2 . . F-3 . . D-3:C14 . . F-3:C0C',
  'D-3 . . A#2 . . F-3 . . D-3:C14 . . F-3:C0C',
  'C-3 . . A-2 . . F-3 . . C-3:C14 . . F-3:C0C',
  'E-3 . . C-3 . . G-2 . . . . . A-2 . C-3',
];
const THEME_MELODY = [
  'D-3 . :A08 A-2 D-3 . E-3 . F-3 . . E-3 D-3 . A-2 :A08',
  'A#2 . . . D-3 . F-3 . . . . :A06 G-3 . F-3',
  'G-3 A-3:308 . . . :A06 F-3 . C-3 . . :A06 F-3 . A-3',
  'G-3 . . F-3 E-3 . C-3 . . . :603 :603 G-2 A-2 C-3 E-3',
];
const ANSWER_MELODY = [
  'D-3 . :A08 A-2 D-3 . E-3 . F-3 . . G-3 A-3 . . :A08',
  'A#3 . . . A-3 . F-3 . D-3 . . :A06 D-3 . F-3',
  'G-3 . . F-3 D-3 . A#2 . G-2 . A#2 . D-3 . F-3',
  'D-3 E-3:308 . . . . C#3 . A-2 . . . :602 :602 :603 :604',
];
const BRIDGE_MELODY = [
  'G-3 . . D-3 . . A#2 . . . D-3 . G-3 . A-3',
  'F-3 . . D-3 . . A-2 . . D-3:C10 . . A-2:C0A',
  'F-3 . . D-3 . . A#2 . . . D-3 . F-3 . G-3',
  'E-3 . . C#3 . . A-2 . C#3 . E-3 . G-3 . A-3',
];
const SOLO_MELODY = [
  'G-2 A#2 D-3 G-3 . :A08 D-3 G-3 A#3 . . A-3 G-3 . D-3 :A08',
  'A-2 D-3 F-3 A-3 . :A08 F-3 G-3 A-3 . . G-3 F-3 . D-3 :A08',
  'A#3 A-3 F-3 D-3 A#3 A-3 F-3 D-3 A#2 . D-3 . F-3 . G-3',
  'G-3 A-3:308 . . . . . :A06 A-3 G-3 F-3 E-3 C#3 A-2 C#3 E-3',
];

function createDrums(snareFill: string, tomFill = '.'): Track {
  const backbeat = '. . . . C-3 . . . . . . . C-3';
  return mergeTracks(
    parseTrack(tom, '.', '.', '.', tomFill),
    parseTrack(snare, backbeat, `${backbeat} . . C-3:C14`, backbeat, `${backbeat} ${snareFill}`),
    parseTrack(kick, 'C-3 . . . . . . . C-3 . C-3'),
    parseTrack(openHat, '. . . . . . . . . . . . . . C-3'),
    parseTrack(closedHat, '. . C-3 C-3:C10 . . C-3 C-3:C10'),
  );
}

function createHalfTimeDrums(): Track {
  const thirdBeat = '. . . . . . . . C-3';
  const snareRoll = `${thirdBeat} . C-3:C14 C-3:C1C C-3:C24 C-3:C2C C-3:E93 C-3:E93`;
  return mergeTracks(
    parseTrack(snare, thirdBeat, thirdBeat, thirdBeat, snareRoll),
    parseTrack(kick, 'C-3'),
    parseTrack(closedHat, 'C-3 . C-3:C10 . '.repeat(4)),
  );
}

function createBass(chords: Chord[]): Track {
  return chords.flatMap(({ bass, octave }) => {
    const firstHalf = `${bass} . ${octave}:EC4 ${bass} . ${bass}:C20 ${octave} :A0A`;
    const secondHalf = `${bass} . ${octave}:EC4 ${bass} . ${octave}:C20 ${bass} ${octave}:EC4`;
    return parseTrack(rubberBass, `${firstHalf} ${secondHalf}`);
  });
}

/** A 3 + 3 + 2 rhythm; the pluck's own decay leaves the effect column to the arpeggio. */
function createChords(chords: Chord[]): Track {
  return chords.flatMap(({ voicing, arpeggio }) => {
    const shortChord = `${voicing}:${arpeggio} :${arpeggio}`;
    const longChord = `${shortChord} :${arpeggio}`;
    return parseTrack(pluck, `${longChord} ${longChord} ${shortChord} `.repeat(2));
  });
}

function createSection(drums: Track, chords: Chord[], melody: Track): Track[] {
  return [drums, createBass(chords), createChords(chords), fillEmptyRows(melody, '471')];
}

function createBridge(): Track[] {
  return [
    createHalfTimeDrums(),
    BRIDGE_CHORDS.flatMap(({ bass, octave }) =>
      parseTrack(subBass, `${bass} . . . . :A06 ${bass} . . . . . . :A06 ${octave} :220`),
    ),
    createChords(BRIDGE_CHORDS),
    parseTrack(glassBell, ...BRIDGE_MELODY),
  ];
}

/** Two bars: the pattern break ends the song early. */
function createEnding(): Track[] {
  return [
    mergeTracks(
      parseTrack(kick, 'C-3 . . C-3 . . C-3 . C-3 . . C-3 . . C-3', '.', '.', '.'),
      parseTrack(crash, '.', 'A-2 . . . . . . . . . . . . . . :D00', '.', '.'),
    ),
    parseTrack(rubberBass, 'A#1 . . A#1 . . A#2 . C-2 . . C-2 . . C-3', 'D-2', '.', '.'),
    parseTrack(glassBell, 'D-3 . . D-3 . . D-3 . E-3 . . E-3 . . C-3', 'A-2', '.', '.'),
    parseTrack(
      pulseLead,
      'F-3 . :A08 F-3 . :A08 F-3 :A08 G-3 . :A08 G-3 . :A08 E-3',
      'D-3 :471 :472 :472 :601 :601 :601 :601 :601 :601 :601 :601 :C00',
      '.',
      '.',
    ),
  ];
}

export function createCopperBars(): Module {
  const drums = createDrums('. C-3:C20 C-3');
  const drumsWithToms = createDrums('.', '. . . . . . . . . . A-3 F-3 . D-3 A-2 A-2');
  return assembleSong({
    name: 'Copper Bars',
    channelCount: 4,
    orders: [0, 1, 2, 3, 4, 1, 2, 4, 5],
    patterns: [
      [
        drums,
        createBass(THEME_CHORDS),
        createChords(THEME_CHORDS),
        parseTrack(glassBell, ...INTRO_MELODY),
      ],
      createSection(drums, THEME_CHORDS, parseTrack(pulseLead, ...THEME_MELODY)),
      createSection(drumsWithToms, ANSWER_CHORDS, parseTrack(pulseLead, ...ANSWER_MELODY)),
      createBridge(),
      createSection(drumsWithToms, BRIDGE_CHORDS, parseTrack(sawLead, ...SOLO_MELODY)),
      createEnding(),
    ],
  });
}
