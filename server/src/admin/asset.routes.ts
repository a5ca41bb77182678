import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import express, { Router } from 'express';

const require = createRequire(import.meta.url);

const STYLE_DIRECTORY = fileURLToPath(new URL('../../assets/admin', import.meta.url));
const FONT_DIRECTORY = path.dirname(require.resolve('@fontsource/poppins'));
const ICON_DIRECTORY = path.join(path.dirname(require.resolve('ionicons')), 'svg');

export function createAssetRouter(): Router {
  return Router()
    .use('/styles', express.static(STYLE_DIRECTORY))
    .use('/poppins', express.static(FONT_DIRECTORY, { maxAge: '7d' }))
    .use('/icons', express.static(ICON_DIRECTORY, { maxAge: '7d' }));
}
