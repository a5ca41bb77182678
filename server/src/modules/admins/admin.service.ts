import { addHours } from 'date-fns/addHours';

import type { Dependencies } from '../../dependencies.js';
import type { Mailer } from '../../gateways/mailer.js';
import { ApiError } from '../../http/apiError.js';
import { generateToken, hashToken } from '../../utils/hash.js';
import { sendCode, verifyCode } from '../auth/code.service.js';
import {
  type Admin,
  deleteAdminSession,
  findAdminByEmail,
  findAdminBySession,
  insertAdminSession,
} from './admin.repository.js';

const SESSION_LIFETIME_HOURS = 12;

/**
 * Every address gets a stored code and the same rate limits, but only an admin's gets the e-mail.
 * Delivery is not awaited, because its latency or failure would reveal that `email` is an admin's.
 */
export async function sendAdminCode(
  dependencies: Dependencies,
  email: string,
  ipAddress?: string,
): Promise<void> {
  const { database, mailer, logger } = dependencies;
  const admin = await findAdminByEmail(database, email);
  const adminOnlyMailer: Mailer = {
    async sendEmail(message): Promise<void> {
      if (!admin) return;
      mailer
        .sendEmail(message)
        .catch((error: unknown) => logger.error({ error }, 'admin code delivery failed'));
    },
  };
  await sendCode(
    { ...dependencies, mailer: adminOnlyMailer },
    { identifier: email, purpose: 'admin_sign_in' },
    ipAddress,
  );
}

/** Returns the token of a new session. */
export async function signInAdmin(dependencies: Dependencies, email: string, code: string): Promise<string> {
  const { database, clock } = dependencies;
  await verifyCode(dependencies, { identifier: email, purpose: 'admin_sign_in' }, code);
  const admin = await findAdminByEmail(database, email);
  if (!admin) throw new ApiError('invalid_code', 'email does not belong to an admin');

  const token = generateToken();
  const expiresAt = addHours(clock.getNow(), SESSION_LIFETIME_HOURS);
  await insertAdminSession(database, { adminId: admin.id, tokenHash: hashToken(token), expiresAt });
  return token;
}

export function findSignedInAdmin(
  { database, clock }: Dependencies,
  token: string,
): Promise<Admin | undefined> {
  return findAdminBySession(database, hashToken(token), clock.getNow());
}

export function signOutAdmin({ database }: Dependencies, token: string): Promise<void> {
  return deleteAdminSession(database, hashToken(token));
}
