// The device's names are code page 437. The mapping is one to one, so a listed name is sent back
// as the same bytes.

const ASCII_CODE_COUNT = 0x80;
const UPPER_CHARACTERS =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';
const PRINTABLE_TEXT = new RegExp(`^[ -~${UPPER_CHARACTERS}]*$`);

/** Keeps the argument list of one call within the engine's limit. */
const DECODE_CHUNK_SIZE = 8192;

/** False for a control character, such as a line break, and for one outside the code page. */
export function isPrintableCp437(text: string): boolean {
  return PRINTABLE_TEXT.test(text);
}

export function decodeCp437(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_SIZE) {
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_SIZE);
    text += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return text.replace(
    /[\x80-\xff]/g,
    (character) => UPPER_CHARACTERS[character.charCodeAt(0) - ASCII_CODE_COUNT],
  );
}

/** Every character of `text` must be in the code page. */
export function encodeCp437(text: string): Uint8Array {
  return Uint8Array.from(Array.from(text), (character) => {
    const codeUnit = character.charCodeAt(0);
    if (codeUnit < ASCII_CODE_COUNT) return codeUnit;
    return ASCII_CODE_COUNT + UPPER_CHARACTERS.indexOf(character);
  });
}
