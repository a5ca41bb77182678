import type { NextFunction, Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { parseBuffer } from 'music-metadata';

import { ApiError, createValidationError } from '../../http/apiError.js';

const MAX_AUDIO_MEGABYTES = 5;
const MAX_AUDIO_SECONDS = 60;
// A recorder that is stopped at the limit still flushes its last frames.
const DURATION_TOLERANCE_SECONDS = 1;

const parseMultipartBody = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_AUDIO_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 4096 },
}).single('audio');

/** With memory storage, every parser error is caused by the request. */
function convertUploadError(error: unknown): ApiError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `audio exceeds the limit of ${MAX_AUDIO_MEGABYTES} MB`);
  }
  return createValidationError({
    body: `must be multipart data with one file named audio (${String(error)})`,
  });
}

export function parseAudioUpload(request: Request, response: Response, next: NextFunction): void {
  parseMultipartBody(request, response, (error?: unknown) => next(error && convertUploadError(error)));
}

export function getUploadedAudio({ file }: Request): File | undefined {
  return file && new File([new Uint8Array(file.buffer)], file.originalname, { type: file.mimetype });
}

async function readDurationSeconds(audio: File): Promise<number | undefined> {
  const bytes = new Uint8Array(await audio.arrayBuffer());
  try {
    const { format } = await parseBuffer(bytes, undefined, { duration: true, skipCovers: true });
    return format.duration;
  } catch {
    // The parsers report a damaged file with many error types, RangeError among them.
    return undefined;
  }
}

export async function assertAudioDuration(audio: File): Promise<void> {
  const durationSeconds = await readDurationSeconds(audio);
  if (!durationSeconds) {
    throw createValidationError({ audio: 'must be an audio file with a readable duration' });
  }
  if (durationSeconds > MAX_AUDIO_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new ApiError(
      'audio_too_long',
      `audio must be at most ${MAX_AUDIO_SECONDS} seconds, received ${Math.ceil(durationSeconds)}`,
    );
  }
}
