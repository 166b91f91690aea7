import type { Settings } from '../settings/Settings';
import { BLOCK_COMMANDS as BLOCK, CELL_COMMANDS as CELL } from './editCommands';
import { GENERAL_COMMANDS as GENERAL } from './generalCommands';
import type { KeyCommand } from './KeyCommand';
import { NAVIGATION_COMMANDS as NAVIGATION } from './navigationCommands';

export type KeyboardLayout = Settings['keyboardLayout'];

/**
 * A command, then one shortcut per action. A shortcut is its modifiers in the order Primary, Alt,
 * Shift, then a key code. Primary is Command or Control.
 */
type Binding = readonly [KeyCommand, ...string[]];

/** Bindings by the title of their group in the reference sheet. */
type BindingTable = Readonly<Record<'General' | 'Move' | 'Edit' | 'Blocks', readonly Binding[]>>;

const EDIT_STEP_SHORTCUTS = CELL.setEditStep.actions.map((_, digit) => `Primary+Digit${digit}`);

/** Every command is reachable without function keys, Escape, Delete or the page keys. */
const TABLET_BINDINGS: BindingTable = {
  General: [
    [GENERAL.stopPlayback, 'Space'],
    [GENERAL.playSong, 'Enter'],
    [GENERAL.playPattern, 'Primary+Enter'],
    [GENERAL.playFromCursor, 'Shift+Enter'],
    [GENERAL.recordLive, 'Alt+KeyR'],
    [GENERAL.toggleFollow, 'Alt+KeyF'],
    [GENERAL.muteChannel, 'Alt+KeyM', 'Alt+KeyS', 'Alt+KeyU'],
    [GENERAL.setOctave, 'Primary+BracketLeft', 'Primary+BracketRight'],
    [GENERAL.stepHistory, 'Primary+KeyZ', 'Primary+Shift+KeyZ'],
    [GENERAL.saveModule, 'Primary+KeyS'],
  ],
  Move: [
    [NAVIGATION.stepRow, 'ArrowUp', 'ArrowDown'],
    [NAVIGATION.stepDigit, 'ArrowLeft', 'ArrowRight'],
    [NAVIGATION.stepChannel, 'Shift+Tab', 'Tab'],
    [NAVIGATION.stepPage, 'Alt+ArrowUp', 'Alt+ArrowDown'],
    [NAVIGATION.stepPage, 'PageUp', 'PageDown'],
    [NAVIGATION.jumpToEdge, 'Primary+ArrowUp', 'Primary+ArrowDown'],
    [NAVIGATION.jumpToEdge, 'Home', 'End'],
    [NAVIGATION.jumpToBar, 'Alt+Digit1', 'Alt+Digit2', 'Alt+Digit3', 'Alt+Digit4'],
    [NAVIGATION.stepPosition, 'Alt+ArrowLeft', 'Alt+ArrowRight'],
    [NAVIGATION.stepPattern, 'Alt+Shift+ArrowLeft', 'Alt+Shift+ArrowRight'],
    [NAVIGATION.stepSample, 'Primary+ArrowLeft', 'Primary+ArrowRight'],
  ],
  Edit: [
    [CELL.setEditStep, ...EDIT_STEP_SHORTCUTS],
    [CELL.enterNoteOff, 'Backquote'],
    [CELL.clearField, 'Backspace'],
    [CELL.clearField, 'Delete'],
    [CELL.clearEffect, 'Alt+Backspace'],
    [CELL.clearCell, 'Shift+Backspace'],
    [CELL.insertRow, 'Alt+Enter', 'Alt+Shift+Enter'],
    [CELL.deleteRow, 'Primary+Backspace', 'Primary+Shift+Backspace'],
  ],
  Blocks: [
    [BLOCK.selectRows, 'Shift+ArrowUp', 'Shift+ArrowDown'],
    [BLOCK.selectChannels, 'Shift+ArrowLeft', 'Shift+ArrowRight'],
    [BLOCK.selectAll, 'Primary+KeyA'],
    [BLOCK.clearSelection, 'Escape'],
    [BLOCK.transferBlock, 'Primary+KeyX', 'Primary+KeyC', 'Primary+KeyV'],
    [BLOCK.mixPaste, 'Primary+Shift+KeyV'],
    [BLOCK.transposeSemitone, 'Alt+Minus', 'Alt+Equal'],
    [BLOCK.transposeOctave, 'Alt+Shift+Minus', 'Alt+Shift+Equal'],
    [BLOCK.interpolateBlock, 'Primary+KeyI'],
  ],
};

/** ProTracker's shortcuts, and free ones for the commands that it lacks. */
const PROTRACKER_BINDINGS: BindingTable = {
  General: [
    [GENERAL.stopPlayback, 'Space'],
    [GENERAL.playSong, 'AltRight'],
    [GENERAL.playPattern, 'ControlRight'],
    [GENERAL.playPattern, 'MetaRight'],
    [GENERAL.playFromCursor, 'Primary+Enter'],
    [GENERAL.recordLive, 'ShiftRight'],
    [GENERAL.toggleFollow, 'Primary+KeyF'],
    [GENERAL.muteChannel, 'Primary+KeyA', 'Primary+Shift+KeyA', 'Primary+KeyQ'],
    [GENERAL.setOctave, 'F1', 'F2'],
    [GENERAL.stepHistory, 'Primary+KeyU', 'Primary+Shift+KeyU'],
    [GENERAL.stepHistory, 'Primary+KeyZ', 'Primary+Shift+KeyZ'],
    [GENERAL.saveModule, 'Primary+KeyS'],
  ],
  Move: [
    [NAVIGATION.stepOrMarkRow, 'ArrowUp', 'ArrowDown'],
    [NAVIGATION.stepDigit, 'ArrowLeft', 'ArrowRight'],
    [NAVIGATION.stepChannel, 'Shift+Tab', 'Tab'],
    [NAVIGATION.stepPage, 'PageUp', 'PageDown'],
    [NAVIGATION.jumpToEdge, 'Home', 'End'],
    [NAVIGATION.jumpToBar, 'F6', 'F7', 'F8', 'F9'],
    [NAVIGATION.jumpToLastRow, 'F10'],
    [NAVIGATION.stepPosition, 'Shift+ArrowLeft', 'Shift+ArrowRight'],
    [NAVIGATION.stepPattern, 'Alt+ArrowLeft', 'Alt+ArrowRight'],
    [NAVIGATION.stepSample, 'Primary+ArrowLeft', 'Primary+ArrowRight'],
  ],
  Edit: [
    [CELL.setEditStep, ...EDIT_STEP_SHORTCUTS],
    [CELL.enterNoteOff, 'Backquote'],
    [CELL.clearField, 'Delete'],
    [CELL.clearEffect, 'Alt+Delete'],
    [CELL.clearCell, 'Shift+Delete'],
    [CELL.insertRow, 'Shift+Enter', 'Alt+Enter'],
    [CELL.deleteRow, 'Shift+Backspace', 'Alt+Backspace'],
  ],
  Blocks: [
    [BLOCK.markBlock, 'Primary+KeyB'],
    [BLOCK.selectAll, 'Primary+Shift+KeyB'],
    [BLOCK.clearSelection, 'Escape'],
    [BLOCK.transferBlock, 'Primary+KeyX', 'Primary+KeyC', 'Primary+KeyP'],
    [BLOCK.transferTrack, 'Shift+F3', 'Shift+F4', 'Shift+F5'],
    [BLOCK.transferPattern, 'Alt+F3', 'Alt+F4', 'Alt+F5'],
    [BLOCK.mixPaste, 'Primary+KeyJ'],
    [BLOCK.transposeSemitone, 'Primary+KeyL', 'Primary+KeyH'],
    [BLOCK.transposeOctave, 'Primary+Shift+KeyL', 'Primary+Shift+KeyH'],
    [BLOCK.interpolateBlock, 'Primary+KeyI'],
  ],
};

export const BINDING_TABLES: Readonly<Record<KeyboardLayout, BindingTable>> = {
  tablet: TABLET_BINDINGS,
  protracker: PROTRACKER_BINDINGS,
};
