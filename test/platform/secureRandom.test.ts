import { TurboModuleRegistry } from 'react-native';

test("without a global crypto, as in Hermes, returns the native module's bytes", () => {
  Object.defineProperty(global, 'crypto', { value: undefined, writable: true });
  global.RN$Bridgeless = true;
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getRandomBase64: byteCount => Buffer.alloc(byteCount, 7).toString('base64'),
  });
  const { secureRandom } = require('../../src/platform/native/secureRandom');

  expect([...secureRandom.getRandomValues(new Uint8Array(4))]).toEqual([
    7, 7, 7, 7,
  ]);
});
