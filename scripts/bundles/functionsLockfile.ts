import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { PROJECT_ROOT } from '../projectPaths';
import { ScriptError } from '../runScript';
import { runNpm } from './runNpm';
import { runInTemporaryDirectory } from './temporaryDirectory';

const LOCKFILE_PATH = 'functions/package-lock.json';

/** Ignores the other fields, which differ between versions of npm. */
async function readVersionsByPath(
  lockfilePath: string,
): Promise<Map<string, string>> {
  const { packages } = JSON.parse(await readFile(lockfilePath, 'utf8')) as {
    packages: Record<string, { version: string }>;
  };
  return new Map(
    Object.entries(packages).map(([packagePath, { version }]) => [
      packagePath,
      version,
    ]),
  );
}

/**
 * Prunes the workspace's lockfile to the functions' dependencies, so that a deployment installs
 * the tested versions. If the committed lockfile differs, replaces it and fails.
 */
export function checkFunctionsLockfile(): Promise<void> {
  return runInTemporaryDirectory(async directory => {
    const committedPath = path.join(PROJECT_ROOT, LOCKFILE_PATH);
    const prunedPath = path.join(directory, 'package-lock.json');
    await copyFile(path.join(PROJECT_ROOT, 'package-lock.json'), prunedPath);
    await copyFile(
      path.join(PROJECT_ROOT, 'functions/package.json'),
      path.join(directory, 'package.json'),
    );
    await runNpm(directory, [
      'install',
      '--package-lock-only',
      '--omit-lockfile-registry-resolved',
    ]);
    if (
      !isDeepStrictEqual(
        await readVersionsByPath(committedPath),
        await readVersionsByPath(prunedPath),
      )
    ) {
      await copyFile(prunedPath, committedPath);
      throw new ScriptError(
        `path=${LOCKFILE_PATH} did not match package-lock.json and was rewritten. Commit it.`,
      );
    }
  });
}
