import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkRuntimeEffect,
  type SkShader,
  TileMode,
} from '@shopify/react-native-skia';

import moonSurface from '../../../assets/data/moon-surface.json';
import type { MoonAppearance } from '../../domain/moon';
import { MOON_GLOW_RATIO, MOON_SHADER_SOURCE } from './moon-shader';

interface MoonDisk {
  centerX: number;
  centerY: number;
  radius: number;
}

interface MoonResources {
  effect: SkRuntimeEffect;
  maps: SkShader[];
}

// Half the width of the antialiased limb, in canvas units.
const EDGE_WIDTH = 0.5;

let cachedResources: MoonResources | undefined;

/** Returns a shader that maps the square image to the coordinates from -1 to 1. */
function createMapShader(base64Image: string): SkShader {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64Image));
  if (image === null) {
    throw new Error('Decoding an image of moon-surface.json failed');
  }
  const scale = 2 / image.width();
  return image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Linear,
    Skia.Matrix([scale, 0, -1, 0, scale, -1, 0, 0, 1]),
  );
}

function createResources(): MoonResources {
  const effect = Skia.RuntimeEffect.Make(MOON_SHADER_SOURCE);
  if (effect === null) {
    throw new Error('Compiling MOON_SHADER_SOURCE failed');
  }
  return { effect, maps: [moonSurface.albedo, moonSurface.slope].map(createMapShader) };
}

/** The illuminated fraction is (1 + cos phaseAngle) / 2. A waxing moon is lit from its east. */
function getSunDirection({ illuminatedFraction, isWaxing }: MoonAppearance): number[] {
  const cosine = 2 * illuminatedFraction - 1;
  const sine = Math.sqrt(1 - cosine ** 2);
  return [isWaxing ? sine : -sine, 0, cosine];
}

/** Draws the moon and its glow for a dark background, on a GPU or a raster canvas. */
export function drawMoon(canvas: SkCanvas, appearance: MoonAppearance, disk: MoonDisk): void {
  const { effect, maps } = (cachedResources ??= createResources());
  const uniforms = [...getSunDirection(appearance), EDGE_WIDTH / disk.radius];
  const shader = effect.makeShaderWithChildren(uniforms, maps);
  const paint = Skia.Paint();
  paint.setShader(shader);
  // A negative scale on both axes is a rotation by 180°.
  const scale = appearance.isSouthUp ? -disk.radius : disk.radius;
  canvas.save();
  canvas.translate(disk.centerX, disk.centerY);
  canvas.scale(scale, scale);
  canvas.drawCircle(0, 0, MOON_GLOW_RATIO, paint);
  canvas.restore();
  paint.dispose();
  shader.dispose();
}
