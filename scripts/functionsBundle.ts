import { build, transform, type Metafile, type OutputFile } from 'esbuild';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT } from './projectPaths';

const BUNDLE_PATHS = {
  production: {
    entryPoints: ['functions/src/index.ts'],
    outdir: 'functions/lib',
  },
  dev: {
    entryPoints: ['dev/functions/index.ts'],
    outdir: 'dev/functions/lib',
  },
};

const OUTPUT_OPTIONS = {
  // Shorter source compiles faster at a cold start. Identifiers stay, for the logs' stack traces.
  minifySyntax: true,
  minifyWhitespace: true,
  lineLimit: 120,
  platform: 'node',
  target: 'node20',
} as const;

/** esbuild splits only ES modules, but the Firebase packages load much faster from CommonJS. */
async function writeAsCommonJs(file: OutputFile): Promise<void> {
  const fileName = path.basename(file.path);
  const { code, map } = await transform(file.text, {
    ...OUTPUT_OPTIONS,
    banner: '"use strict";',
    // Firebase reads the functions from `module.exports`.
    footer:
      fileName === 'index.js' ? 'module.exports = module.exports.default;' : '',
    format: 'cjs',
    sourcefile: fileName,
    sourcemap: true,
    supported: { 'dynamic-import': false },
  });
  await writeFile(`${file.path}.map`, map);
  await writeFile(file.path, `${code}//# sourceMappingURL=${fileName}.map\n`);
}

/** Writes `index.js`, and the chunks that `import()` loads on demand, to `outdir` under `outputRoot`. */
export async function buildFunctions(
  variant: keyof typeof BUNDLE_PATHS,
  outputRoot = PROJECT_ROOT,
): Promise<Metafile> {
  const { entryPoints, outdir } = BUNDLE_PATHS[variant];
  const { metafile, outputFiles } = await build({
    ...OUTPUT_OPTIONS,
    entryPoints,
    outdir: path.join(outputRoot, outdir),
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    chunkNames: 'chunks/[name]-[hash]',
    external: ['firebase-admin', 'firebase-functions'],
    format: 'esm',
    metafile: true,
    sourcemap: 'inline',
    splitting: true,
    write: false,
  });
  const chunkDirectory = path.join(outputRoot, outdir, 'chunks');
  await rm(chunkDirectory, { recursive: true, force: true });
  await mkdir(chunkDirectory, { recursive: true });
  await Promise.all(outputFiles.map(writeAsCommonJs));
  return metafile;
}
