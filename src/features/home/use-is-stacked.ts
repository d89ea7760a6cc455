import { useWindowDimensions } from 'react-native';

// The narrowest window, at a font scale of 1, in which a prayer's name and time share a line.
const MIN_SINGLE_LINE_WIDTH = 275;

/** Returns whether the text is so large that the parts of a row go below each other. */
export function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_SINGLE_LINE_WIDTH * fontScale;
}
