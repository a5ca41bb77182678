import { COSEALG } from '@simplewebauthn/server/helpers';

import type { Dependencies } from '../../dependencies.js';
import { getNotificationAddress, getUser } from '../users/user.service.js';
import { CHALLENGE_LIFETIME_MS, createChallenge } from './challenge.js';
import { listPasskeyRows } from './passkey.repository.js';
import type { CreationOptions, RequestOptions } from './passkey.schemas.js';
import { getRelyingPartyId } from './relyingParty.js';

const RELYING_PARTY_NAME = 'Deskari';
const SIGNATURE_ALGORITHMS = [COSEALG.ES256, COSEALG.RS256];

export async function buildCreationOptions(
  dependencies: Dependencies,
  userId: string,
): Promise<CreationOptions> {
  const user = await getUser(dependencies.database, userId);
  const passkeys = await listPasskeyRows(dependencies.database, userId);
  const accountName = user.email ?? getNotificationAddress(user.identities, 'phone') ?? user.name;
  return {
    challenge: createChallenge(dependencies, `registration:${userId}`),
    rp: { id: getRelyingPartyId(dependencies.config), name: RELYING_PARTY_NAME },
    user: {
      id: Buffer.from(user.authSubject).toString('base64url'),
      name: accountName,
      displayName: user.name || accountName,
    },
    pubKeyCredParams: SIGNATURE_ALGORITHMS.map((alg) => ({ alg, type: 'public-key' })),
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId, type: 'public-key' })),
    // A discoverable credential signs in without a typed identifier.
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
  };
}

export function buildRequestOptions(dependencies: Dependencies): RequestOptions {
  return {
    challenge: createChallenge(dependencies, 'authentication'),
    rpId: getRelyingPartyId(dependencies.config),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  };
}
