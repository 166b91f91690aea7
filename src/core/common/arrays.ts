/** Compares two arrays or typed arrays element by element with `===`. */
export function areArraysEqual<T>(first: ArrayLike<T>, second: ArrayLike<T>): boolean {
  const length = first.length;
  if (length !== second.length) return false;
  for (let index = 0; index < length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/** Returns a copy of `elements` with `element` at `index`. */
export function replaceElement<T>(elements: readonly T[], index: number, element: T): T[] {
  const copy = elements.slice();
  copy[index] = element;
  return copy;
}
