// As much of react-native as the socket library needs, for a bare JavaScript VM.

// The library's index assigns to `module.exports` as well as exporting.
globalThis.module = {};

const registry = new Map();

/** Delivers an event as React Native's emitter does: to a copy of its listeners. */
export const emit = (name, event) => {
  for (const listener of Array.from(registry.get(name) ?? [])) {
    listener(event);
  }
};

export class NativeEventEmitter {
  addListener(name, listener) {
    registry.set(name, (registry.get(name) ?? new Set()).add(listener));
    return {remove: () => registry.get(name).delete(listener)};
  }
}

export const NativeModules = {TcpSockets: {}};
export const Image = {};
export const Platform = {};

// The base64 codec is native, so here an ArrayBuffer stands for its own text.
const unchanged = buffer => buffer;
export const TurboModuleRegistry = {
  getEnforcing: () => ({
    base64FromArrayBuffer: unchanged,
    base64ToArrayBuffer: unchanged,
  }),
};
