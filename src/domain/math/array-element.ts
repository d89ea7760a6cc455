/** Returns `elements[index]`, for an index that the caller knows to be in bounds. */
export function getElement<Element>(elements: ArrayLike<Element>, index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index must be between 0 and ${elements.length - 1}, received ${index}`);
  }
  return element;
}
