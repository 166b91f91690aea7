import type { Module } from '../../core/mod-format/Module';
import type { Services } from '../../services/Services';
import type { DocumentStore } from '../document/createDocumentStore';
import type { PlaybackStore } from '../playback/createPlaybackStore';
import type { SettingsStore } from '../settings/createSettingsStore';
import type { ToastStore } from '../toast/createToastStore';
import type { EditorState, EditorValues } from './EditorState';

export type EditorDependencies = {
  services: Pick<Services, 'audioEngine'>;
  toast: ToastStore;
  settings: SettingsStore;
  document: DocumentStore;
  playback: PlaybackStore;
};

/** What each group of commands receives. */
export type EditorContext = EditorDependencies & {
  get(): EditorState;
  set(changes: Partial<EditorValues>): void;
};

export function getModule({ document }: EditorContext): Module {
  return document.getState().module;
}

/** True while the open document plays and the cursor moves with it. */
export function isFollowingPlayback({ get, document, playback }: EditorContext): boolean {
  const { status, moduleId } = playback.getState();
  return get().isFollowing && status === 'playing' && moduleId === document.getState().moduleId;
}
