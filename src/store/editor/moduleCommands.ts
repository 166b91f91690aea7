import { createRange } from '../../core/common/numbers';
import { resizeChannels } from '../../core/editing/channels';
import { setInitialTempo } from '../../core/editing/initialTempo';
import { MAX_MODULE_NAME_LENGTH } from '../../core/mod-format/Module';
import { normalizeName } from '../../core/mod-format/names';
import { getInitialTempo } from '../../core/mod-format/tempo';
import { commitEdit } from './commitEdit';
import { type EditorContext, getModule, isFollowingPlayback } from './EditorContext';
import type { ModuleCommands } from './EditorState';

export function createModuleCommands(context: EditorContext): ModuleCommands {
  const { get, document } = context;

  /** Shows the pattern that the step changed, which would otherwise change unseen. */
  function stepHistory(applyStep: () => void): void {
    const { orders, patterns } = getModule(context);
    applyStep();
    const module = getModule(context);
    if (module.orders !== orders || isFollowingPlayback(context)) return;
    const changedIndexes = createRange(patterns.length).filter(
      (index) => module.patterns[index] !== patterns[index],
    );
    if (changedIndexes.length === 1) get().viewPattern(changedIndexes[0]);
  }

  return {
    renameModule(text) {
      const name = normalizeName(text, MAX_MODULE_NAME_LENGTH);
      commitEdit(context, (module) => (name === module.name ? module : { ...module, name }));
    },
    setTempo(changes, mergeKey) {
      const tempo = { ...getInitialTempo(getModule(context)), ...changes };
      const options = { mergeKey, isRevision: true, mayChangeTempo: true };
      return commitEdit(context, (module) => setInitialTempo(module, tempo), options);
    },
    setChannelCount(channelCount) {
      const resultMessage = `Changed to ${channelCount} channels`;
      // Each change copies every row of the module, so a series keeps only its first snapshot.
      const options = { resultMessage, mergeKey: 'channel count' };
      commitEdit(context, (module) => resizeChannels(module, channelCount), options);
    },
    undoEdit: () => stepHistory(document.getState().undoSongEdit),
    redoEdit: () => stepHistory(document.getState().redoSongEdit),
  };
}
