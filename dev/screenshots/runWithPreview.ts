import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import type { InlineConfig } from 'vite';
import { launchChromium } from '../../scripts/chromium';
import { PROJECT_ROOT } from '../../scripts/projectPaths';

export interface Preview {
  browser: Browser;
  origin: string;
}

/** Builds the preview, serves it on an ephemeral port and runs `task` with a browser. */
export async function runWithPreview<Result>(
  task: (preview: Preview) => Promise<Result>,
): Promise<Result> {
  // React and react-native-web report invalid element trees only in development builds.
  process.env.NODE_ENV = 'development';
  const vite = await import('vite');
  const browser = await launchChromium();
  const outDir = mkdtempSync(path.join(tmpdir(), 'jiwar-preview-'));
  const config: InlineConfig = {
    root: path.join(PROJECT_ROOT, 'dev/preview'),
    logLevel: 'error',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  };
  try {
    await vite.build(config);
    const server = await vite.preview(config);
    const { origin } = new URL(server.resolvedUrls!.local[0]);
    return await task({ browser, origin }).finally(() => server.close());
  } finally {
    await browser.close();
    rmSync(outDir, { recursive: true });
  }
}
