import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';

import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/apiError.js';
import { type ChallengeScope, isValidChallenge } from './challenge.js';
import { insertConsumedChallenge, type PasskeyRow } from './passkey.repository.js';
import type { Assertion, Registration } from './passkey.schemas.js';
import { getRelyingPartyId, listAllowedOrigins } from './relyingParty.js';

interface Expectations {
  expectedChallenge: (challenge: string) => boolean;
  expectedOrigin: string[];
  expectedRPID: string;
}

interface VerifiedCredential {
  credentialId: string;
  publicKey: Buffer;
  signatureCount: number;
  aaguid: string;
}

function buildExpectations(dependencies: Dependencies, scope: ChallengeScope): Expectations {
  return {
    expectedChallenge: (challenge) => isValidChallenge(dependencies, scope, challenge),
    expectedOrigin: listAllowedOrigins(dependencies.config),
    expectedRPID: getRelyingPartyId(dependencies.config),
  };
}

// The library throws a plain Error for each kind of malformed or mismatched response.
function throwInvalidPasskey({ message }: Error): never {
  throw new ApiError('invalid_passkey', message);
}

async function consumeChallenge({ database, clock }: Dependencies, clientDataJson: string): Promise<void> {
  const { challenge } = decodeClientDataJSON(clientDataJson);
  const isFirstUse = await insertConsumedChallenge(database, challenge, clock.getNow());
  if (!isFirstUse) throw new ApiError('invalid_passkey', 'challenge was already used');
}

export async function verifyRegistration(
  dependencies: Dependencies,
  userId: string,
  registration: Registration,
): Promise<VerifiedCredential> {
  const { verified, registrationInfo } = await verifyRegistrationResponse({
    ...buildExpectations(dependencies, `registration:${userId}`),
    response: registration,
  }).catch(throwInvalidPasskey);
  if (!verified || registrationInfo.credential.id !== registration.id) {
    throw new ApiError('invalid_passkey', 'attestationObject does not attest the credential id');
  }
  await consumeChallenge(dependencies, registration.response.clientDataJSON);

  const { credential, aaguid } = registrationInfo;
  return {
    credentialId: credential.id,
    publicKey: Buffer.from(credential.publicKey),
    signatureCount: credential.counter,
    aaguid,
  };
}

/** Returns the authenticator's new signature count. */
export async function verifyAssertion(
  dependencies: Dependencies,
  passkey: PasskeyRow,
  assertion: Assertion,
): Promise<number> {
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...buildExpectations(dependencies, 'authentication'),
    response: assertion,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.signatureCount,
    },
  }).catch(throwInvalidPasskey);
  if (!verified) throw new ApiError('invalid_passkey', 'signature does not match the registered public key');
  await consumeChallenge(dependencies, assertion.response.clientDataJSON);
  return authenticationInfo.newCounter;
}
