import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { drawMoon } from './draw-moon';

const SIZE = 160;
const RADIUS = 60;
// Above the earthshine and the glow, and below the sunlit maria.
const MIN_LIT_RED = 70;

/** Returns the lit area in each half of the image, as a fraction of the disk. */
function measureLitArea(appearance) {
  const surface = Skia.Surface.Make(SIZE, SIZE);
  const canvas = surface.getCanvas();
  canvas.drawColor(Skia.Color('black'));
  drawMoon(canvas, appearance, { centerX: SIZE / 2, centerY: SIZE / 2, radius: RADIUS });
  const [leftHalf, rightHalf] = [0, SIZE / 2].map((x) => {
    const bytes = canvas.readPixels(x, 0, {
      width: SIZE / 2,
      height: SIZE,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    const litPixels = bytes.filter((value, index) => index % 4 === 0 && value >= MIN_LIT_RED);
    return litPixels.length / (Math.PI * RADIUS ** 2);
  });
  return { leftHalf, rightHalf };
}

it.each([0, 0.1, 0.25, 0.5, 0.75, 1])('lights %d of the disk', (illuminatedFraction) => {
  const area = measureLitArea({ illuminatedFraction, isWaxing: true, isSouthUp: false });

  expect(area.leftHalf + area.rightHalf).toBeCloseTo(illuminatedFraction, 1);
});

it.each([
  [{ isWaxing: true, isSouthUp: false }, 'rightHalf'],
  [{ isWaxing: false, isSouthUp: false }, 'leftHalf'],
  [{ isWaxing: true, isSouthUp: true }, 'leftHalf'],
  [{ isWaxing: false, isSouthUp: true }, 'rightHalf'],
])('draws a crescent with %j in the %s', (orientation, expectedHalf) => {
  const area = measureLitArea({ illuminatedFraction: 0.3, ...orientation });

  expect(area[expectedHalf]).toBeCloseTo(0.3, 1);
});
