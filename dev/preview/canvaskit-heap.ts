/**
 * React's development build lists every enumerable property of a changed prop. Each Skia object
 * refers to CanvasKit, so React would list its whole memory, byte by byte, and freeze the page.
 */
export function hideCanvasKitHeap(): void {
  for (const key of Object.keys(CanvasKit).filter((name) => name.startsWith('HEAP'))) {
    Object.defineProperty(CanvasKit, key, { enumerable: false });
  }
}
