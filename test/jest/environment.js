const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { WebSocket } = require('ws');

/** Adds what the React Native preset lacks: Skia's engine, and Node's real network APIs. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
    this.global.nodeNetworkApis = {
      fetch,
      Request,
      Response,
      Headers,
      FormData,
      Blob,
      ReadableStream,
      AbortController,
      WebSocket,
    };
  }
};
