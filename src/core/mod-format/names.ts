import { decodeLatin1, encodeLatin1 } from '../common/latin1';

const UNPRINTABLE_CHARACTERS = /[^\x20-\x7e\xa0-\xff]/g;

/** Returns the displayable text of a NUL-padded name field. */
export function decodeName(field: Uint8Array): string {
  const [text] = decodeLatin1(field).split('\0');
  return text.replace(UNPRINTABLE_CHARACTERS, ' ').trimEnd();
}

/** Returns `sourceField` while `name` is unedited, since real fields hold text after a NUL. */
export function encodeName(
  name: string,
  fieldLength: number,
  sourceField?: Uint8Array,
): Uint8Array {
  if (sourceField && decodeName(sourceField) === name) return sourceField;
  // Soft keyboards insert typographic punctuation, and Apple file names use decomposed accents.
  const text = name
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-');
  const field = new Uint8Array(fieldLength);
  field.set(encodeLatin1(text).subarray(0, fieldLength));
  return field;
}

/** Returns `name` as it reads after saving into a field of `fieldLength` bytes. */
export function normalizeName(name: string, fieldLength: number): string {
  return decodeName(encodeName(name, fieldLength));
}
