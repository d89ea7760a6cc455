import { Asset } from 'expo-asset';

import adhanRecording from '../../assets/sounds/adhan.m4a';
import type { FakeServices } from '../stand-ins';

/** Makes the adhan audible in the preview. */
export function connectBrowserAudio({ audio }: FakeServices): void {
  audio.playAdhan = ({ signal }) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) {
        resolve();
        return;
      }
      const element = new Audio(Asset.fromModule(adhanRecording).uri);
      element.addEventListener('ended', () => resolve());
      signal.addEventListener('abort', () => {
        element.pause();
        resolve();
      });
      element.play().catch(reject);
    });
}
