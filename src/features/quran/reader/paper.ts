import { useTheme } from '../../../ui';

const LIGHT_PAPER_COLOR = '#FCF8EC';

export function usePaperColor(): string {
  const { scheme, colors } = useTheme();
  return scheme === 'light' ? LIGHT_PAPER_COLOR : colors.background;
}
