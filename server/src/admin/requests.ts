import type { Request } from 'express';

import { createNotFoundError } from '../http/apiError.js';
import { idParamsSchema } from '../http/common.schemas.js';

/** Returns the path's `:id`. A malformed one is a page that does not exist. */
export function getPathId(request: Request): string {
  const result = idParamsSchema.safeParse(request.params);
  if (!result.success) throw createNotFoundError('page', request.path);
  return result.data.id;
}
