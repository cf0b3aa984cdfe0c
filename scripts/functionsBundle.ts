import { build, type Metafile } from 'esbuild';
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

export async function buildFunctions(
  variant: keyof typeof BUNDLE_PATHS,
): Promise<Metafile> {
  const { metafile } = await build({
    ...BUNDLE_PATHS[variant],
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    external: ['firebase-admin', 'firebase-functions'],
    format: 'cjs',
    metafile: true,
    platform: 'node',
    sourcemap: true,
    target: 'node20',
  });
  return metafile;
}
