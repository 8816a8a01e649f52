import { NativeModules } from 'react-native';

/** Makes Expo libraries receive `fakes`, by native module name, instead of the stubs of jest-expo. */
export function installExpoModules(fakes) {
  const modulesCore = jest.requireMock('expo-modules-core');
  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireStub = modulesCore[functionName];
    modulesCore[functionName] = (moduleName) =>
      moduleName in fakes ? fakes[moduleName] : requireStub(moduleName);
  }
}

/** Makes `fakes` available through both NativeModules and TurboModuleRegistry. */
export function installTurboModules(fakes) {
  for (const [moduleName, fake] of Object.entries(fakes)) {
    const value = { addListener() {}, removeListeners() {}, ...fake };
    Object.defineProperty(NativeModules, moduleName, { value, configurable: true });
  }
}
