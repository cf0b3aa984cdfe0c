import path from 'node:path';
import { assertProductionModules } from '../../scripts/bundles/productionModules';

test.each(['dev/fakes/mediaStore.ts', 'test/fixtures/users.ts'])(
  'rejects a bundle that includes %s',
  modulePath => {
    expect(() =>
      assertProductionModules('index.js', [
        'index.js',
        path.resolve(modulePath),
      ]),
    ).toThrow(modulePath);
  },
);

test('accepts the dev directory of a library', () => {
  expect(() =>
    assertProductionModules('index.js', [
      'index.js',
      'node_modules/library/dev/index.js',
    ]),
  ).not.toThrow();
});

test('rejects a module list without the entry', () => {
  expect(() => assertProductionModules('index.js', [])).toThrow(
    'entryPath=index.js',
  );
});
