import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The configured address; else the server of this page; else, in development, the machine that runs Expo. */
export function backendUrl(): string {
  const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};
  if (extra?.backendUrl) return String(extra.backendUrl).replace(/\/+$/, '');
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  return `http://${hostUri.replace(/:\d+$/, '')}:${extra?.backendPort ?? 8787}`;
}

/** Only the path of a logo's address is used, so that no reply can make the app contact another host. */
export function onBackend(url: string): string {
  return `${backendUrl()}/${url.replace(/^(https?:\/\/[^/]+)?\/*/, '')}`;
}
