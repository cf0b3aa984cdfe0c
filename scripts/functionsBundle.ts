import { build, type Metafile } from 'esbuild';
import path from 'node:path';
import { PROJECT_ROOT } from './projectPaths';

const BUNDLE_PATHS = {
  production: {
    entryPoints: ['functions/src/index.ts'],
    outfile: 'functions/lib/index.js',
  },
  dev: {
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
  },
};

/** Writes the bundle to its `outfile` under `outputRoot`. */
export async function buildFunctions(
  variant: keyof typeof BUNDLE_PATHS,
  outputRoot = PROJECT_ROOT,
): Promise<Metafile> {
  const { entryPoints, outfile } = BUNDLE_PATHS[variant];
  const { metafile } = await build({
    entryPoints,
    outfile: path.join(outputRoot, outfile),
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    external: ['firebase-admin', 'firebase-functions'],
    format: 'cjs',
    metafile: true,
    // Shorter source compiles faster at a cold start. Identifiers stay, for the logs' stack traces.
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 120,
    platform: 'node',
    sourcemap: true,
    target: 'node20',
  });
  return metafile;
}
