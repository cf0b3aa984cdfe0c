import { checkFunctionsLockfile } from './bundles/functionsLockfile';
import { checkAutolinking, checkCodegen } from './bundles/nativeLinking';
import { assertProductionModules } from './bundles/productionModules';
import { buildReleaseBundle } from './bundles/releaseBundle';
import { checkStandaloneFunctions } from './bundles/standaloneFunctions';
import { buildFunctions } from './functionsBundle';
import { runScript } from './runScript';

const BYTES_PER_MEGABYTE = 1_000_000;

runScript(async () => {
  const libraryCount = await checkAutolinking();
  console.log(`autolinking: ${libraryCount} libraries`);

  await checkCodegen();
  console.log('codegen: passed');

  const functionModulePaths = Object.keys(
    (await buildFunctions('production')).inputs,
  );
  assertProductionModules('functions/src/index.ts', functionModulePaths);
  console.log(`functions: ${functionModulePaths.length} modules`);

  await checkFunctionsLockfile();
  const functionCount = await checkStandaloneFunctions();
  console.log(`standalone install: ${functionCount} functions`);

  for (const platform of ['android', 'ios'] as const) {
    const { bytecodeSizeBytes, modulePaths } =
      await buildReleaseBundle(platform);
    assertProductionModules('index.js', modulePaths);
    const sizeMegabytes = (bytecodeSizeBytes / BYTES_PER_MEGABYTE).toFixed(2);
    console.log(
      `${platform}: ${modulePaths.length} modules, ${sizeMegabytes} MB of Hermes bytecode`,
    );
  }
});
