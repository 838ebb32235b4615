// How phones learn that the app and this server belong together, for passkeys
// and for invite links.

const INVITE_PATH = '/app/join';

/** What the Android app gives as its origin in a passkey's answer. */
export const androidOrigins = ({androidCertSha256}) =>
  androidCertSha256.map((fingerprint) => {
    const bytes = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${bytes.toString('base64url')}`;
  });

export const androidStatements = ({appId, androidCertSha256}) =>
  androidCertSha256.map((fingerprint) => ({
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));

export function appleAssociation({appId, appleTeamId}) {
  const apps = appleTeamId ? [`${appleTeamId}.${appId}`] : [];
  return {
    applinks: {details: [{appIDs: apps, components: [{'/': INVITE_PATH}]}]},
    webcredentials: {apps},
  };
}
