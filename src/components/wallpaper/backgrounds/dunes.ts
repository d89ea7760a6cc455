import type { SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '../../../domain/wallpaper';
import { SKIES } from '../../sky';
import { createVerticalGradient, drawPath, drawTransformed, fillCanvas } from '../painting';
import { createCirclePath } from '../shape-paths';
import { drawGlow, drawStars } from './lighting';
import { drawPalm } from './palm';

/**
 * From far to near, with the origin at the bottom center of the scene. Each `shadow` runs from the
 * peak along the crest of `outline`, and returns along the winding ridge.
 */
const DUNES = [
  {
    outline:
      'M-300 0V-122C-220 -118 -170 -124 -110 -142C-50 -122 20 -112 90 -116C150 -120 200 -136 300 -130V0Z',
    shadow: 'M-110 -142C-170 -124 -220 -118 -300 -122V-60H-140C-60 -100 -130 -120 -110 -142Z',
    peakY: -142,
    litColors: ['#DE8840', '#EFAA62'],
    shadowColors: ['#B25E33', '#D0803F'],
  },
  {
    outline: 'M-300 0V-50C-140 -64 10 -84 112 -126C170 -104 230 -96 300 -100V0Z',
    shadow:
      'M112 -126C170 -104 230 -96 300 -100V0H190C190 -60 66 -70 112 -98C126 -107 120 -118 112 -126Z',
    peakY: -126,
    litColors: ['#D97A34', '#B8582A'],
    shadowColors: ['#8F4526', '#7A3820'],
  },
  {
    outline: 'M-300 0V-66C-220 -62 -150 -72 -84 -98C0 -62 140 -40 300 -52V0Z',
    shadow:
      'M-84 -98C-150 -72 -220 -62 -300 -66V0H-130C-110 -30 -30 -44 -74 -70C-92 -80 -92 -90 -84 -98Z',
    peakY: -98,
    litColors: ['#EE9A48', '#873A1C'],
    shadowColors: ['#642A19', '#451C13'],
  },
  {
    outline: 'M-300 1V-14C-140 -6 -20 -22 74 -54C140 -32 220 -24 300 -30V1Z',
    shadow: 'M74 -54C140 -32 220 -24 300 -30V1H30C40 -14 96 -26 74 -54Z',
    peakY: -54,
    litColors: ['#C2662A', '#4A1D12'],
    shadowColors: ['#3D1811', '#240E0B'],
  },
];
const DUNE_WIDTH = 600;
const DUNE_HEIGHT = 76;
const HALO_RADII = [78, 118, 170, 236];
// A camel that walks toward positive x on y = 0. It is 60 high.
const CAMEL_PATH = [
  'M-25 -35C-24 -43 -18 -45 -14 -50C-10 -57 -2 -58 2 -51C6 -45 10 -44 15 -41',
  'C21 -38 25 -43 26 -51C26 -56 28 -58 30 -58L30.5 -60L32.5 -58C36 -58 40 -56 41 -54',
  'C41 -51 36 -52 33 -51C32 -42 29 -33 20 -31C17 -30.5 14 -30 12 -28',
  'L16 -15L19 -2L22 0H17L13 -14L7 -26L5 -14L3 -2L6 0H1L2 -14L2 -26',
  'C-3 -25 -9 -27 -13 -30L-13 -17L-9 -2L-6 0H-11L-16 -16L-18 -26L-24 -16L-27 -2L-24 0H-29',
  'L-27 -17L-24.5 -30L-27.5 -23L-28 -25Z',
].join('');
const CARAVAN = [
  { x: -16, y: -119.8, scale: 0.3, rotationDegrees: 5 },
  { x: 12, y: -116.9, scale: 0.34, rotationDegrees: 4 },
  { x: 42, y: -115.2, scale: 0.36, rotationDegrees: 2 },
];
const PALMS = [
  { x: -160, y: -68, scale: 0.92, rotationDegrees: -3 },
  { x: -134, y: -74, scale: 0.62, rotationDegrees: 9 },
];

export function drawDunes(canvas: SkCanvas, { width, height }: Size): void {
  const sun = { x: width / 2 + 16, y: height - 134 };
  const skyColors = ['#140A22', '#36132E', '#752428', '#C2562A', SKIES.asr.colors[2]];
  fillCanvas(canvas, createVerticalGradient(0, sun.y, skyColors, [0, 0.28, 0.52, 0.76, 1]));
  drawStars(canvas, { width, height }, 120);
  drawGlow(canvas, { ...sun, radius: 420, color: '#F2702E', opacity: 0.6 });
  for (const radius of HALO_RADII) {
    drawPath(canvas, createCirclePath(sun, radius), '#FFC878', { opacity: 0.06 });
  }
  drawGlow(canvas, { ...sun, radius: 190, color: '#FFD98F', opacity: 0.9 });
  const sunFill = createVerticalGradient(sun.y - 48, sun.y + 24, ['#FFF9E0', '#FFDE94']);
  drawPath(canvas, createCirclePath(sun, 48), sunFill);
  const scale = Math.max(width / DUNE_WIDTH, 1);
  drawTransformed(canvas, { x: width / 2, y: height, scale, verticalScale: 1 }, () => {
    for (const { outline, shadow, peakY, litColors, shadowColors } of DUNES) {
      drawPath(canvas, outline, createVerticalGradient(peakY, peakY + DUNE_HEIGHT, litColors));
      drawPath(canvas, shadow, createVerticalGradient(peakY, peakY + DUNE_HEIGHT, shadowColors));
    }
    for (const camel of CARAVAN) {
      drawTransformed(canvas, camel, () => drawPath(canvas, CAMEL_PATH, '#5A2416'));
    }
    for (const palm of PALMS) {
      drawTransformed(canvas, palm, () => drawPalm(canvas, '#572417'));
    }
  });
}
