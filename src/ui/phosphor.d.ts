import 'react-native-svg';

// Phosphor's per-icon entry points are TypeScript sources that pass `className` to `Svg`.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
