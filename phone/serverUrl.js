/* global process */

/** The server that this release was built for. */
export function releaseServerUrl() {
  const setting = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!setting?.startsWith('https://')) {
    throw new Error(
      'Build Stepwell with EXPO_PUBLIC_SERVER_URL set to its server’s https address.',
    );
  }
  return new URL(setting).origin;
}
