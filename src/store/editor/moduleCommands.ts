import { resizeChannels } from '../../core/editing/channels';
import { setInitialTempo } from '../../core/editing/initialTempo';
import { MAX_MODULE_NAME_LENGTH } from '../../core/mod-format/Module';
import { normalizeName } from '../../core/mod-format/names';
import { getInitialTempo } from '../../core/mod-format/tempo';
import { commitEdit } from './commitEdit';
import { type EditorContext, getModule } from './EditorContext';
import type { ModuleCommands } from './EditorState';

export function createModuleCommands(context: EditorContext): ModuleCommands {
  const { document } = context;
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
      commitEdit(context, (module) => resizeChannels(module, channelCount), { resultMessage });
    },
    undoEdit: () => document.getState().undoSongEdit(),
    redoEdit: () => document.getState().redoSongEdit(),
  };
}
