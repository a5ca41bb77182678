import type { CookieOptions, Request } from 'express';

import { ADMIN_PATH } from './paths.js';

export const SESSION_COOKIE = 'deskari_admin';
export const NOTICE_COOKIE = 'deskari_notice';

export function getCookieOptions(publicBaseUrl: string): CookieOptions {
  return { path: ADMIN_PATH, httpOnly: true, sameSite: 'lax', secure: publicBaseUrl.startsWith('https:') };
}

/** Returns an empty string for a missing cookie. */
export function readCookie(request: Request, name: string): string {
  const value: unknown = request.cookies[name];
  return typeof value === 'string' ? value : '';
}
