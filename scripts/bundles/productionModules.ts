import path from 'node:path';
import { PROJECT_ROOT } from '../projectPaths';
import { ScriptError } from '../runScript';

const DEVELOPMENT_MODULE_PATTERN = /^(dev|test)\//;

function getProjectPath(modulePath: string): string {
  return path
    .relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, modulePath))
    .replaceAll(path.sep, '/');
}

/** `modulePaths` are absolute or relative to the project root. */
export function assertProductionModules(
  entryPath: string,
  modulePaths: string[],
): void {
  const projectPaths = modulePaths.map(getProjectPath);
  // If the bundler's path format changed, the pattern would match nothing and the check would pass.
  if (!projectPaths.includes(entryPath)) {
    throw new ScriptError(
      `modulePaths does not contain entryPath=${entryPath}`,
    );
  }
  const developmentPaths = projectPaths.filter(projectPath =>
    DEVELOPMENT_MODULE_PATTERN.test(projectPath),
  );
  if (developmentPaths.length > 0) {
    throw new ScriptError(
      `The bundle of ${entryPath} includes development modules: ${developmentPaths.join(', ')}`,
    );
  }
}
