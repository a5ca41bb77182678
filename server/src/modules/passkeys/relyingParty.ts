import type { ServerConfig } from '../../config.js';

export function getRelyingPartyId({ publicBaseUrl }: ServerConfig): string {
  return new URL(publicBaseUrl).hostname;
}

function buildAndroidOrigin(fingerprint: string): string {
  const keyHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
  return `android:apk-key-hash:${keyHash}`;
}

/** The iOS app reports its associated domain as its origin; the Android app, its signing certificate. */
export function listAllowedOrigins(config: ServerConfig): string[] {
  const androidOrigins = config.mobileApp.androidCertificateFingerprints.map(buildAndroidOrigin);
  return [config.publicBaseUrl, ...config.additionalPasskeyOrigins, ...androidOrigins];
}
