const initialiseCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')
const { testEnvironment } = require('jest-expo/jest-preset')

const ReactNativeEnvironment = require(testEnvironment)

let canvasKitPromise

/** React Native's Jest environment plus CanvasKit, on which Skia's mock runs the real drawing API. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    canvasKitPromise ??= initialiseCanvasKit()
    this.global.CanvasKit = await canvasKitPromise
  }
}
