import { MIN_OCTAVE } from '../editor/EditorState';
import type { KeyAction, KeyCommand } from './KeyCommand';
import { MAX_KEYBOARD_OCTAVE } from './noteKeys';

const stopOrToggleRecord: KeyAction = (editor, { playback }, tab) => {
  const { status, stopPlayback } = playback.getState();
  if (status === 'playing' || tab !== 'pattern') stopPlayback();
  else editor.setRecording(!editor.isRecording);
};

const startLiveRecording: KeyAction = (editor) => {
  editor.setRecording(true);
  editor.setFollowing(true);
  editor.playPattern();
};

const saveModule: KeyAction = async (_, { autosave, toast }) => {
  const isSaved = await autosave.getState().saveNow();
  if (isSaved) toast.getState().showToast({ kind: 'success', message: 'Module saved' });
};

const undoEdit: KeyAction = (editor, { document }, tab) =>
  tab === 'samples' ? document.getState().undoSampleEdit() : editor.undoEdit();

const redoEdit: KeyAction = (editor, { document }, tab) =>
  tab === 'samples' ? document.getState().redoSampleEdit() : editor.redoEdit();

export const GENERAL_COMMANDS = {
  stopPlayback: {
    label: 'Stop, or switch Record',
    actions: [stopOrToggleRecord],
    isModuleWide: true,
  },
  playSong: { label: 'Play song', actions: [(editor) => editor.playSong()], isModuleWide: true },
  playPattern: {
    label: 'Play pattern',
    actions: [(editor) => editor.playPattern()],
    isModuleWide: true,
  },
  playFromCursor: { label: 'Play from cursor', actions: [(editor) => editor.playFromCursor()] },
  recordLive: { label: 'Record while the pattern plays', actions: [startLiveRecording] },
  toggleFollow: {
    label: 'Follow on or off',
    actions: [(editor) => editor.setFollowing(!editor.isFollowing)],
  },
  muteChannel: {
    label: 'Mute, solo, unmute all',
    actions: [
      (editor, { playback }) => playback.getState().toggleMute(editor.cursor.channelIndex),
      (editor, { playback }) => playback.getState().toggleSolo(editor.cursor.channelIndex),
      (_, { playback }) => playback.getState().unmuteAllChannels(),
    ],
  },
  setOctave: {
    label: 'Notes from C-1, from C-2',
    actions: [MIN_OCTAVE, MAX_KEYBOARD_OCTAVE].map(
      (octave) => (editor) => editor.setOctave(octave),
    ),
    isModuleWide: true,
  },
  stepHistory: { label: 'Undo, redo', actions: [undoEdit, redoEdit], isModuleWide: true },
  saveModule: { label: 'Save', actions: [saveModule], isModuleWide: true },
} satisfies Record<string, KeyCommand>;
