import express, { Router } from 'express';
import helmet from 'helmet';

import { PHOTO_URL_PREFIX } from './photo.urls.js';

export function createPhotoRouter(photoDirectory: string): Router {
  return Router().use(
    PHOTO_URL_PREFIX,
    helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }),
    express.static(photoDirectory, { immutable: true, maxAge: '1y', index: false }),
  );
}
