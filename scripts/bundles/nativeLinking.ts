import { ScriptError } from '../runScript';
import { runReactNativeCli } from './runTool';
import { runInTemporaryDirectory } from './temporaryDirectory';

type PlatformConfigs = Record<'android' | 'ios', object | null>;

interface AutolinkingConfig {
  project: PlatformConfigs;
  dependencies: Record<string, { name: string; platforms: PlatformConfigs }>;
}

function assertBothPlatforms(name: string, configs: PlatformConfigs): void {
  for (const platform of ['android', 'ios'] as const) {
    if (!configs[platform]) {
      throw new ScriptError(
        `Autolinking found no native project: name=${name} platform=${platform}`,
      );
    }
  }
}

/** Returns the number of linked libraries. */
export async function checkAutolinking(): Promise<number> {
  const config: AutolinkingConfig = JSON.parse(
    await runReactNativeCli(['config']),
  );
  assertBothPlatforms('jiwar', config.project);
  const libraries = Object.values(config.dependencies);
  for (const { name, platforms } of libraries) {
    assertBothPlatforms(name, platforms);
  }
  return libraries.length;
}

export async function checkCodegen(): Promise<void> {
  await runInTemporaryDirectory(outputDirectory =>
    runReactNativeCli([
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]),
  );
}
