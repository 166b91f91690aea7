import { MAX_MODULE_NAME_LENGTH } from '../../core/mod-format/Module';
import { decodeName } from '../../core/mod-format/names';
import { createModuleFileName, findUnusedName } from './fileNames';

/** Gives `Song.mod`, or `Song 2.mod` if that is among `existingNames`. */
export function createUniqueFileName(moduleName: string, existingNames: readonly string[]): string {
  const fileName = createModuleFileName(moduleName);
  return findUnusedName(existingNames, (suffix) => fileName.replace(/\.mod$/, `${suffix}.mod`));
}

/**
 * Returns the module name that `fileName` should follow after its content has changed. Returns null
 * if the module kept its name, or if the user gave the file a name of their own.
 */
export function getChangedModuleName(
  fileName: string,
  oldBytes: Uint8Array,
  newBytes: Uint8Array,
): string | null {
  const [oldName, newName] = [oldBytes, newBytes].map((bytes) =>
    decodeName(bytes.subarray(0, MAX_MODULE_NAME_LENGTH)),
  );
  const unnumberedFileName = fileName.replace(/ \d+\.mod$/, '.mod');
  const followsOldName =
    isNamedAfter(fileName, oldName) || isNamedAfter(unnumberedFileName, oldName);
  const needsNewName = newName !== '' && newName !== oldName && !isNamedAfter(fileName, newName);
  return followsOldName && needsNewName ? newName : null;
}

function isNamedAfter(fileName: string, moduleName: string): boolean {
  return fileName.toLowerCase() === createModuleFileName(moduleName).toLowerCase();
}
