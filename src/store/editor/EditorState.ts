import type { AutoChord } from '../../core/editing/autoChord';
import type { CellAddress, CellRange, RangeKind } from '../../core/editing/cellRange';
import type { ClipboardItem, PasteMode } from '../../core/editing/clipboard';
import type { FillRhythm } from '../../core/editing/fill';
import type { ChannelCount } from '../../core/mod-format/Module';
import type { Tempo } from '../../core/mod-format/tempo';

export const MAX_EDIT_STEP = 16;
export const MIN_OCTAVE = 1;
export const MAX_OCTAVE = 3;

export type CursorField = 'note' | 'sample' | 'effect';

/** `digitIndex` is 0 in the note, 0..1 in the sample number and 0..2 in the effect. */
export type Cursor = CellAddress & Readonly<{ field: CursorField; digitIndex: number }>;

export type RowScope = 'track' | 'allChannels';

export type NoteOptions = Readonly<{
  /** MIDI velocity, 1..127. It is written as `Cxx` while `midiVelocityEnabled` is set. */
  velocity?: number;
  /** The time of the key press on the audio engine's clock. Defaults to now. */
  timeMs?: number;
}>;

export type EditorValues = {
  /** The current index in the order list. */
  position: number;
  /** The visible pattern: `orders[position]`, unless `viewPattern` chose one in no position. */
  patternIndex: number;
  cursor: Cursor;
  /** Notes are written while this is set, and only previewed otherwise. Other edits ignore it. */
  isRecording: boolean;
  isFollowing: boolean;
  /** Navigation, not the user's choice, turned `isFollowing` off; the next play turns it on. */
  isFollowSuspended: boolean;
  /** The rows that the cursor advances after an entry, 0..`MAX_EDIT_STEP`. */
  editStep: number;
  /** The octave of a one-octave piano. The keyboard's lower row starts there, or at C-2 at most. */
  octave: number;
  /** The current slot, 1..31, shared with the sample screens. */
  sampleNumber: number;
  /** Live recording rounds to the nearest multiple of this many rows; 0 uses the audible row. */
  quantizeRowCount: number;
  autoChord: AutoChord;
  /** The note that was played last, which is the default note of a fill. */
  lastNote: number;
  selection: CellRange | null;
  /** Survives opening another module. */
  clipboard: ClipboardItem | null;
};

/** Numeric values are clamped to their range. */
export type OptionCommands = {
  setFollowing(isFollowing: boolean): void;
  setEditStep(editStep: number): void;
  setOctave(octave: number): void;
  selectSample(sampleNumber: number): void;
  setQuantizeRowCount(quantizeRowCount: number): void;
  setAutoChord(changes: Partial<AutoChord>): void;
};

/** During playback, moving to another row or viewing another pattern turns `isFollowing` off. */
export type CursorCommands = {
  /** Row and channel wrap. A `field` without `digitIndex` starts at its first digit. */
  setCursor(changes: Partial<Cursor>): void;
  moveCursorByRows(rowCount: number): void;
  moveCursorByChannels(channelCount: number): void;
  /** Steps through note, sample and effect, and on into the adjacent channel. */
  moveCursorByFields(fieldCount: number): void;
  /** Steps through the six stops of a cell, and on into the adjacent channel. */
  moveCursorByDigits(digitCount: number): void;
  /** Clamps `position`. While following playback, playback continues from there. */
  selectPosition(position: number): void;
  /** Shows a pattern, also one in no position, without changing the order list. Clamps. */
  viewPattern(patternIndex: number): void;
};

export type NoteCommands = {
  /** Also ends the current live recording, whose notes are one undo step. */
  setRecording(isRecording: boolean): void;
  /**
   * Previews MIDI note `note`, shifted into C-1..B-3, and writes it while `isRecording`: at the
   * audible row while following playback, otherwise at the cursor.
   */
  pressNote(note: number, options?: NoteOptions): void;
  releaseNote(note: number): void;
  /** Writes `C00` to the cell that a note would go to, whether or not `isRecording`. */
  enterNoteOff(): void;
};

export type AuditionCommands = {
  /** Selects the sample and previews its start at C-3. */
  auditionSample(sampleNumber: number): void;
};

/** Edits at the cursor. */
export type CellCommands = {
  /** Writes 1..31 and makes it the current sample. The cursor stays. */
  setCellSample(sampleNumber: number): void;
  /** The cursor stays. */
  setCellEffect(effect: number, parameter: number): void;
  /** Like `setCellEffect`; consecutive calls for one cell, or while following, are one undo step. */
  adjustCellEffect(effect: number, parameter: number): void;
  /**
   * Writes `digit`, 0..15, under the cursor; a sample number takes 0..9. `down` then advances by
   * the edit step. `right` goes to the next digit, and after the last to the first, one step down.
   */
  enterDigit(digit: number, direction: 'down' | 'right'): void;
  /** Clears `field`, by default the cursor's, then advances. A note takes its sample with it. */
  clearField(field?: CursorField): void;
  /** Clears the whole cell, then advances. */
  clearCell(): void;
  /** Moves the cursor row and later rows down, discarding row 63. */
  insertRow(scope: RowScope): void;
  /** Removes the cursor row and moves later rows up. */
  deleteRow(scope: RowScope): void;
  /** The trackers' Backspace: removes the row above the cursor, which moves up with its row. */
  deletePreviousRow(scope: RowScope): void;
};

export type SelectionCommands = {
  /** Selects the cells between two opposite corners, which are clamped to the pattern. */
  setSelection(corner: CellAddress, oppositeCorner: CellAddress): void;
  /**
   * Selects four rows from the cursor or whole tracks, in the selected channels or else the
   * cursor's, or selects the pattern. A selection that is already of `kind` stays.
   */
  selectRange(kind: RangeKind): void;
  /** Moves the cursor without wrapping, and the selection's corner with it. */
  extendSelection(rowCount: number, channelCount: number): void;
  clearSelection(): void;
};

/** Each applies to the selection or, without one, to the cursor's cell. */
export type BlockCommands = {
  cutSelection(): void;
  copySelection(): void;
  /** Empties the cells and leaves the clipboard as it is. */
  eraseSelection(): void;
  /** Pastes from the top left cell. `mode` defaults to `overwrite`. */
  pasteClipboard(mode?: PasteMode): void;
  /** With `sampleNumber`, only the notes of that sample change. */
  transposeSelection(semitoneCount: number, sampleNumber?: number): void;
  interpolateSelection(): void;
  /** Replaces every sample number with `sampleNumber`. */
  changeSelectionSample(sampleNumber: number): void;
  /** Writes `note`, by default `lastNote`, with the current sample. */
  fillSelection(rhythm: FillRhythm, note?: number): void;
};

/** A command that inserts or moves a position makes it the current one. */
export type OrderCommands = {
  /** Inserts a position with a new, empty pattern after `position`, and goes to its row 0. */
  insertNewPattern(position: number): void;
  /** Inserts a position with the same pattern after `position`. */
  repeatPosition(position: number): void;
  /** Inserts a position with a copy of the pattern after `position`. */
  copyToNewPattern(position: number): void;
  /** Adds a position with `patternIndex` at the end of the song. */
  appendPosition(patternIndex: number): void;
  deletePosition(position: number): void;
  movePosition(fromPosition: number, toPosition: number): void;
  /** A `patternIndex` one past the last pattern creates that pattern. */
  setPositionPattern(position: number, patternIndex: number): void;
  removeUnusedPatterns(): void;
};

export type ModuleCommands = {
  renameModule(name: string): void;
  /** Returns false, after a toast, when row 0 has no free effect column. */
  setTempo(changes: Partial<Tempo>, mergeKey?: unknown): boolean;
  /** Drops the cells of removed channels without confirmation. Consecutive calls are one undo step. */
  setChannelCount(channelCount: ChannelCount): void;
  undoEdit(): void;
  redoEdit(): void;
};

export type TransportCommands = {
  /** Plays the song from row 0 of `position`, by default the current one. */
  playSong(position?: number): void;
  /** Loops the visible pattern. */
  playPattern(): void;
  playFromCursor(): void;
  /** Moves the cursor to the audible row while following. Sets state only when the row changes. */
  followPlayback(): void;
};

/** One set of commands for touch, keyboard and MIDI. Results and refusals appear as toasts. */
export type EditorState = EditorValues &
  OptionCommands &
  CursorCommands &
  NoteCommands &
  AuditionCommands &
  CellCommands &
  SelectionCommands &
  BlockCommands &
  OrderCommands &
  ModuleCommands &
  TransportCommands;
