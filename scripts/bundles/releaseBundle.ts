import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT } from '../projectPaths';
import { runReactNativeCli, runTool } from './runTool';
import { runInTemporaryDirectory } from './temporaryDirectory';

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface ReleaseBundle {
  bytecodeSizeBytes: number;
  modulePaths: string[];
}

/** Returns the path of the bytecode file. */
async function compileBytecode(bundlePath: string): Promise<string> {
  const hermescPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  await runTool(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

/** Bundles index.js and compiles it with the flags of a Gradle release build. */
export function buildReleaseBundle(
  platform: 'android' | 'ios',
): Promise<ReleaseBundle> {
  return runInTemporaryDirectory(async outputDirectory => {
    const bundlePath = path.join(outputDirectory, `index.${platform}.bundle`);
    const sourceMapPath = `${bundlePath}.map`;
    await runReactNativeCli([
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ]);
    const { size } = await stat(await compileBytecode(bundlePath));
    const sourceMap: { sources: string[] } = JSON.parse(
      await readFile(sourceMapPath, 'utf8'),
    );
    return { bytecodeSizeBytes: size, modulePaths: sourceMap.sources };
  });
}

export async function measureAndroidBytecodeBytes(): Promise<number> {
  const { bytecodeSizeBytes } = await buildReleaseBundle('android');
  return bytecodeSizeBytes;
}
