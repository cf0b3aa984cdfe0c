import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Untracked output of the scripts: logs, index usage and the preview build. */
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.firebase');
