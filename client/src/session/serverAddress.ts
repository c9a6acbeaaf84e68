import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 3000;

/** The server to use until the user enters another. Empty if this build knows none. */
export function defaultServer(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return readServerAddress(process.env.EXPO_PUBLIC_API_URL) ?? '';
  if (Platform.OS === 'web') return window.location.origin;
  // Under `expo start`, the server runs on the machine that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  return host ? `http://${host}:${DEVELOPMENT_PORT}` : '';
}

/** The origin in what was typed or pasted, such as a bare host or a link to the website. Null if there is none. */
export function readServerAddress(typed: string): string | null {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?((?:[a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(?::\d{1,5})?)(?:[/?#]\S*)?$/.exec(
      typed.trim().toLowerCase(),
    ) ?? [];
  return host ? `${scheme}${host}` : null;
}

/** For display. Plain HTTP keeps its scheme, since it is worth noticing. */
export const serverName = (server: string) => server.replace('https://', '');
