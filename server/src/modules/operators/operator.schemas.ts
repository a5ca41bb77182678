import { z } from 'zod';

import { emailSchema, idSchema, phoneSchema } from '../../http/common.schemas.js';
import { createLineSchema, createRequiredLineSchema } from '../listings/typedValue.schemas.js';

export const newOperatorSchema = z.object({
  name: createRequiredLineSchema(100),
  company: createLineSchema(100).default(''),
  phone: phoneSchema,
  email: emailSchema,
  /** The existing seeker whom the admin agreed to make an operator. */
  confirmedUserId: idSchema.optional(),
});

export type NewOperator = z.output<typeof newOperatorSchema>;
