import loadCanvasKit from 'canvaskit-wasm';

import { diskFontFiles } from '../../dev/stand-ins/disk-font-files';

const FONT_NAME = 'AmiriQuran';
const FONT_SIZE = 100;

/** Returns a function that gives the width of a text in em, shaped by Skia as in the app. */
export async function createTextMeasurer(): Promise<(text: string) => number> {
  const canvasKit = await loadCanvasKit();
  const fontProvider = canvasKit.TypefaceFontProvider.Make();
  fontProvider.registerFont(await diskFontFiles.readFont(FONT_NAME), FONT_NAME);
  const style = new canvasKit.ParagraphStyle({
    textDirection: canvasKit.TextDirection.RTL,
    textStyle: { fontFamilies: [FONT_NAME], fontSize: FONT_SIZE },
  });
  return (text) => {
    const builder = canvasKit.ParagraphBuilder.MakeFromFontProvider(style, fontProvider);
    builder.addText(text);
    const paragraph = builder.build();
    paragraph.layout(Infinity);
    const width = paragraph.getMaxIntrinsicWidth();
    paragraph.delete();
    builder.delete();
    return width / FONT_SIZE;
  };
}
