const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const initSqlJs = require('sql.js');

// Compiled once per Jest worker. Neither WebAssembly loader runs inside the test sandbox.
const wasmModules = Promise.all([initCanvasKit(), initSqlJs()]);

/** Exposes CanvasKit for Skia, sql.js for the record database, and Node's fetch, which jest-expo stubs. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    [this.global.CanvasKit, this.global.SqlJs] = await wasmModules;
    this.global.nodeFetch = fetch;
  }
};
