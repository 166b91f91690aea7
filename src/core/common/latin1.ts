// Expo's TextDecoder supports UTF-8 only, so ISO 8859-1 is mapped by code point.

const QUESTION_MARK = 0x3f;

/** Decodes a short field, such as a tag or a name. */
export function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Encodes each code point above U+00FF as `?`. */
export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(Array.from(text), (character) => {
    const codeUnit = character.charCodeAt(0);
    return codeUnit > 0xff ? QUESTION_MARK : codeUnit;
  });
}
