import { z } from 'zod';

import { createTextSchema, idSchema } from '../../http/common.schemas.js';
import { createCursorSchema, limitSchema } from '../../http/pagination.js';

const MAX_DEVICE_TOKEN_LENGTH = 255;

export const deviceRegistrationSchema = z.object({
  token: createTextSchema(MAX_DEVICE_TOKEN_LENGTH).min(1),
  platform: z.enum(['ios', 'android']),
});

export const pushListQuerySchema = z.object({ cursor: createCursorSchema(z.int()), limit: limitSchema });

export const pushSchema = z
  .object({ id: idSchema, enquiryId: idSchema, title: z.string(), body: z.string() })
  .meta({ id: 'Push' });

export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;
export type PushListQuery = z.output<typeof pushListQuerySchema>;
export type Push = z.output<typeof pushSchema>;
