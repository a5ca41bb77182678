import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredentialData: 0x40 };
const APPLE_PASSWORDS_AAGUID = Buffer.from('fbfc3007154e4ecc8c0b6e020557d7bd', 'hex');

function calculateSha256(data) {
  return createHash('sha256').update(data).digest();
}

/** Holds one ES256 credential. Its signature count stays 0 by default, like that of a synced passkey. */
export class FakeAuthenticator {
  credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  origin = 'https://deskari.test';
  isUserVerified = true;
  signatureCount = 0;

  createCredential({ challenge, rp }) {
    const authData = Buffer.concat([
      this.buildAuthenticatorData(rp.id, FLAGS.attestedCredentialData),
      APPLE_PASSWORDS_AAGUID,
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      this.encodePublicKey(),
    ]);
    const attestation = new Map().set('fmt', 'none').set('attStmt', new Map()).set('authData', authData);
    return this.serializeCredential({
      clientDataJSON: this.buildClientData('webauthn.create', challenge).toString('base64url'),
      attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString('base64url'),
    });
  }

  getCredential({ challenge, rpId }) {
    const authenticatorData = this.buildAuthenticatorData(rpId);
    const clientData = this.buildClientData('webauthn.get', challenge);
    const signedData = Buffer.concat([authenticatorData, calculateSha256(clientData)]);
    return this.serializeCredential({
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign('sha256', signedData, this.keyPair.privateKey).toString('base64url'),
    });
  }

  private buildClientData(type, challenge) {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private buildAuthenticatorData(rpId, extraFlags = 0) {
    const flags = FLAGS.userPresent | (this.isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    return Buffer.concat([calculateSha256(rpId), Buffer.from([flags, 0, 0, 0, this.signatureCount])]);
  }

  private encodePublicKey() {
    const { x = '', y = '' } = this.keyPair.publicKey.export({ format: 'jwk' });
    return isoCBOR.encode(
      new Map()
        .set(cose.COSEKEYS.kty, cose.COSEKTY.EC2)
        .set(cose.COSEKEYS.alg, cose.COSEALG.ES256)
        .set(cose.COSEKEYS.crv, cose.COSECRV.P256)
        .set(cose.COSEKEYS.x, Buffer.from(x, 'base64url'))
        .set(cose.COSEKEYS.y, Buffer.from(y, 'base64url')),
    );
  }

  private serializeCredential(response) {
    const id = this.credentialId.toString('base64url');
    return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
  }
}
