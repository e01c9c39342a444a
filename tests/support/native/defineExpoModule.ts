/**
 * Makes `requireNativeModule(name)` return `members`, with a working event emitter. The result adds
 * `emitEvent`, which stands for Kotlin's `sendEvent`.
 */
export function defineExpoModule<Members extends object>(name: string, members: Members) {
  const emitter = new globalThis.expo.EventEmitter<Record<string, (body?: object) => void>>();
  globalThis.expo.modules[name] = {
    ...members,
    __expo_module_name__: name,
    addListener: emitter.addListener.bind(emitter),
  };
  return { ...members, emitEvent: emitter.emit.bind(emitter) };
}
