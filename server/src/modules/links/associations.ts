import type { MobileAppConfig } from '../../config.js';

/** Lets the iOS app open this host's links and use its passkeys. */
export function buildAppleAssociation({ appleTeamId, bundleId }: MobileAppConfig): object {
  const appIds = [`${appleTeamId}.${bundleId}`];
  return {
    applinks: { details: [{ appIDs: appIds, components: [{ '/': '/app/*' }] }] },
    webcredentials: { apps: appIds },
  };
}

/** Lets the Android app open this host's links and use its passkeys. */
export function buildAndroidAssetLinks({
  bundleId,
  androidCertificateFingerprints,
}: MobileAppConfig): object[] {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: bundleId,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}
