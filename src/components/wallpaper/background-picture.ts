import { Skia, type SkPicture } from '@shopify/react-native-skia';

import type { Background, Size } from '../../domain/wallpaper';
import { drawBackground } from './backgrounds';

let lastRecording: { key: string; picture: SkPicture } | null = null;

/** Keeps the last recording: the background is most of a drawing's work, and rarely what changed. */
export function getBackgroundPicture(background: Background, sceneSize: Size): SkPicture {
  const key = JSON.stringify([background, sceneSize]);
  if (lastRecording?.key !== key) {
    const recorder = Skia.PictureRecorder();
    drawBackground(recorder.beginRecording({ x: 0, y: 0, ...sceneSize }), background, sceneSize);
    lastRecording?.picture.dispose();
    lastRecording = { key, picture: recorder.finishRecordingAsPicture() };
  }
  return lastRecording.picture;
}
