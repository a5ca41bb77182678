import { execFileSync } from 'node:child_process';

import express, { static as serveStatic } from 'express';

import { listenOnFreePort } from '../../dev/listen';

const OUTPUT_DIRECTORY = 'dist/preview';

function buildPreview() {
  const options = {
    '--platform': 'web',
    '--dev': 'false',
    '--entry-file': 'dev/preview/index.tsx',
    '--bundle-output': `${OUTPUT_DIRECTORY}/dev/preview/index.bundle`,
    '--assets-dest': OUTPUT_DIRECTORY,
  };
  execFileSync('npx', ['expo', 'export:embed', ...Object.entries(options).flat()], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Builds and serves the static preview, unless PREVIEW_URL names a running one. */
export default async function startPreview() {
  if (process.env.PREVIEW_URL) return undefined;

  buildPreview();
  const app = express().use(serveStatic('dev/preview/public'), serveStatic(OUTPUT_DIRECTORY));
  const server = await listenOnFreePort(app);
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
