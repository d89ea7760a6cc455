const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// CanvasKit runs outside Jest's sandbox and checks a gradient's colors with `instanceof Array`,
// which is false for an array from inside the sandbox. Subclasses keep the default check.
Object.defineProperty(Array, Symbol.hasInstance, {
  configurable: true,
  value(instance) {
    return this === Array
      ? Array.isArray(instance)
      : Object[Symbol.hasInstance].call(this, instance);
  },
});

// Loaded once per worker. Skia's own Jest environment compiles it again for every test file.
const canvasKitPromise = loadCanvasKit();

/** React Native's environment, plus the `CanvasKit` global that Skia's Jest setup draws with. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
