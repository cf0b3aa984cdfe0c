import { cp } from 'node:fs/promises';
import path from 'node:path';
import { EMULATOR_ENVIRONMENT } from '../../dev/emulators/emulatorConfig';
import { PROJECT_ROOT } from '../projectPaths';
import { ScriptError } from '../runScript';
import { runNpm } from './runNpm';
import { runTool } from './runTool';
import { runInTemporaryDirectory } from './temporaryDirectory';

const DEPLOYED_PATHS = ['package.json', 'package-lock.json', 'lib'];

/**
 * Installs and loads the built functions outside the repository, as a deployment does,
 * so that the workspace's packages cannot hide a missing dependency. Resolves to the function count.
 */
export function checkStandaloneFunctions(): Promise<number> {
  return runInTemporaryDirectory(async directory => {
    for (const deployedPath of DEPLOYED_PATHS) {
      await cp(
        path.join(PROJECT_ROOT, 'functions', deployedPath),
        path.join(directory, deployedPath),
        { recursive: true },
      );
    }
    await runNpm(directory, ['ci', '--omit=dev']);
    const output = await runTool(
      process.execPath,
      ['--print', "String(Object.keys(require('./')).length)"],
      {
        cwd: directory,
        // Nothing else is inherited, so the load cannot depend on NODE_PATH, a parameter or a secret.
        env: {
          METADATA_SERVER_DETECTION:
            EMULATOR_ENVIRONMENT.METADATA_SERVER_DETECTION,
        },
      },
    );
    const functionCount = Number(output);
    if (!functionCount) {
      throw new ScriptError(
        `Expected a positive function count from functions/lib/index.js, received output=${output}`,
      );
    }
    return functionCount;
  });
}
