import type { Stores } from '../createStores';
import type { EditorState } from '../editor/EditorState';

export type ModuleTab = 'pattern' | 'order' | 'samples';

export type KeyboardStores = Pick<
  Stores,
  'toast' | 'document' | 'playback' | 'autosave' | 'editor' | 'noteInput'
>;

export type KeyAction = (editor: EditorState, stores: KeyboardStores, tab: ModuleTab) => void;

/** Related actions, such as previous and next, that a binding gives one shortcut each. */
export type KeyCommand = Readonly<{
  /** Names the actions in their order, for the reference sheet. */
  label: string;
  actions: readonly KeyAction[];
  /** Works on every tab of the open module, not only on the Pattern tab. */
  isModuleWide?: boolean;
  /** Repeats while its key is held. */
  isRepeating?: boolean;
}>;
