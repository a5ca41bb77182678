import { timingSafeEqual } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import type { Dependencies } from '../../dependencies.js';
import { calculateKeyedHash, generateToken } from '../../utils/hash.js';

/** A registration challenge is valid only for the user whose id it names. */
export type ChallengeScope = 'authentication' | `registration:${string}`;

export const CHALLENGE_LIFETIME_MS = 5 * millisecondsInMinute;

function signChallenge(hashSecret: string, scope: ChallengeScope, payload: string): string {
  const signature = calculateKeyedHash(hashSecret, `passkey:${scope}:${payload}`);
  return Buffer.from(`${payload}.${signature}`).toString('base64url');
}

/** The challenge carries its own expiry and signature, so that the public options route stores nothing. */
export function createChallenge({ clock, config }: Dependencies, scope: ChallengeScope): string {
  const expiryTimeMs = clock.getNow().getTime() + CHALLENGE_LIFETIME_MS;
  return signChallenge(config.hashSecret, scope, `${expiryTimeMs}.${generateToken()}`);
}

export function isValidChallenge(
  { clock, config }: Dependencies,
  scope: ChallengeScope,
  challenge: string,
): boolean {
  const [expiryTimeMs, nonce] = Buffer.from(challenge, 'base64url').toString().split('.');
  const expected = Buffer.from(signChallenge(config.hashSecret, scope, `${expiryTimeMs}.${nonce}`));
  const received = Buffer.from(challenge);
  const isAuthentic = expected.length === received.length && timingSafeEqual(expected, received);
  return isAuthentic && Number(expiryTimeMs) > clock.getNow().getTime();
}
