import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import loadCanvasKit, { type CanvasKit, type Shader } from 'canvaskit-wasm/full';

interface Layer {
  size: number;
  /** An SkSL expression for the gray value at `pixel`. */
  expression: string;
}

const OUTPUT_PATH = 'assets/data/moon-surface.json';
const JPEG_QUALITY = 76;

// Equirectangular maps, centered on the near side. The shader scales each to MAP_WIDTH.
const MAP_FILE_NAMES = { Albedo: 'moon_4k.jpg', Relief: 'moon.png' };
const MAP_WIDTH = 1024;

const ALBEDO_LAYER: Layer = { size: 720, expression: 'getMeanAlbedo(pixel, 0.12)' };
// The relief map is lit from the east. Its local contrast, less the part that albedo causes,
// estimates how far the ground tilts eastward.
const SLOPE_LAYER: Layer = {
  size: 480,
  expression: `0.5 + log(getMeanRelief(pixel, 0) / getMeanRelief(pixel, 1.7))
    - 0.75 * log(getMeanAlbedo(pixel, 0.3) / getMeanAlbedo(pixel, 1.7))`,
};

function createSamplerSource(mapName: string): string {
  return `
    uniform shader map${mapName};

    float getMean${mapName}(float2 pixel, float spacing) {
      float sum = 0;
      for (int row = -2; row <= 2; row++) {
        for (int column = -2; column <= 2; column++) {
          sum += map${mapName}.eval(pixel + spacing * float2(column, row)).g;
        }
      }
      return sum / 25;
    }`;
}

/** Returns SkSL for the orthographic projection of a layer, with north up. */
function createProjectionSource({ size, expression }: Layer): string {
  return `
    ${Object.keys(MAP_FILE_NAMES).map(createSamplerSource).join('')}

    half4 main(float2 outputPixel) {
      float2 point = 2 * outputPixel / ${size} - 1;
      // The corners repeat the limb, so that filtering does not darken it.
      point *= min(1, 0.998 / length(point));
      float2 angles = float2(atan(point.x, sqrt(1 - dot(point, point))), asin(point.y));
      float2 pixel = ${MAP_WIDTH} * (float2(180, 90) + degrees(angles)) / 360;
      return half4(half3(${expression}), 1);
    }`;
}

function loadMap(canvasKit: CanvasKit, filePath: string): Shader {
  const image = canvasKit.MakeImageFromEncoded(readFileSync(filePath));
  if (!image) {
    throw new Error(`${filePath} must be a JPEG or PNG image`);
  }
  const { Clamp } = canvasKit.TileMode;
  const scale = MAP_WIDTH / image.width();
  return image.makeShaderCubic(Clamp, Clamp, 0, 0.5, canvasKit.Matrix.scaled(scale, scale));
}

/** Returns the near side of `layer` as a gray JPEG in Base64. */
function projectLayer(canvasKit: CanvasKit, maps: Shader[], layer: Layer): string {
  const effect = canvasKit.RuntimeEffect.Make(createProjectionSource(layer));
  const surface = canvasKit.MakeSurface(layer.size, layer.size);
  if (!effect || !surface) {
    throw new Error(`Compiling the projection of "${layer.expression}" failed`);
  }
  const paint = new canvasKit.Paint();
  paint.setShader(effect.makeShaderWithChildren([], maps));
  surface.getCanvas().drawPaint(paint);
  const bytes = surface.makeImageSnapshot().encodeToBytes(canvasKit.ImageFormat.JPEG, JPEG_QUALITY);
  if (!bytes) {
    throw new Error(`Encoding the projection of "${layer.expression}" failed`);
  }
  return Buffer.from(bytes).toString('base64');
}

async function generateMoonSurface(textureDirectory: string): Promise<void> {
  const canvasKit = await loadCanvasKit();
  const maps = Object.values(MAP_FILE_NAMES).map((fileName) =>
    loadMap(canvasKit, join(textureDirectory, fileName)),
  );
  const albedo = projectLayer(canvasKit, maps, ALBEDO_LAYER);
  const slope = projectLayer(canvasKit, maps, SLOPE_LAYER);
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ albedo, slope })}\n`);
  console.log(`Wrote ${OUTPUT_PATH}`);
}

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument === undefined) {
  console.error('Usage: npm run generate:moon -- TEXTURE_DIRECTORY (see docs/qibla-and-moon.md)');
  process.exitCode = 1;
} else {
  void generateMoonSurface(directoryArgument);
}
