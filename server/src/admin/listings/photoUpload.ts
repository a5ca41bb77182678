import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { ApiError, createValidationError } from '../../http/apiError.js';
import { MAX_PHOTO_COUNT } from '../../modules/listings/listing.schemas.js';
import { createPhotoCountError, type PhotoUpload } from '../../modules/listings/listingPhoto.service.js';

export const MAX_PHOTO_MEGABYTES = 15;

const parseMultipartBody = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024, files: MAX_PHOTO_COUNT, fields: 1 },
  }).array('photos'),
);

function convertUploadError(error: unknown): ApiError {
  const limitCode = error instanceof multer.MulterError ? error.code : undefined;
  if (limitCode === 'LIMIT_FILE_COUNT') return createPhotoCountError();
  if (limitCode === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `a file in photos exceeds ${MAX_PHOTO_MEGABYTES} MB`, {
      fieldErrors: { photos: `must be at most ${MAX_PHOTO_MEGABYTES} MB each` },
    });
  }
  return createValidationError({ photos: 'did not arrive in full. Try again' });
}

export async function readPhotoUploads(request: Request, response: Response): Promise<PhotoUpload[]> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    throw convertUploadError(error);
  }
  const files = Array.isArray(request.files) ? request.files : [];
  if (files.length === 0) throw createValidationError({ photos: 'must be chosen before you upload' });
  return files.map(({ originalname, buffer }) => ({ fileName: originalname, image: buffer }));
}
