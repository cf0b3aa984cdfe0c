import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Untracked output of the scripts: logs and index usage. */
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.firebase');
