/** The iOS simulator shares the computer's loopback, and `npm run android` forwards the port. */
const DEV_SERVER_URL = 'http://localhost:4000';

export function resolveApiUrl(configuredUrl: string | undefined, isDebugBuild: boolean): string {
  const apiUrl = (configuredUrl ?? '').trim().replace(/\/+$/, '');
  if (isDebugBuild) {
    return apiUrl || DEV_SERVER_URL;
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https: URL in a release build, received "${apiUrl}"`,
    );
  }
  return apiUrl;
}
