import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { ExternalLinks } from '@/ports/system.port';

const DIRECTIONS_URL_PREFIX = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

// canOpenURL is not used: it is false for every scheme that the manifest does not declare.
async function isHandled(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch {
    return false;
  }
}

export const links: ExternalLinks = {
  openUrl: (httpsUrl) => isHandled(openURL(httpsUrl)),
  openDialer: (phoneNumber) => isHandled(openURL(`tel:${phoneNumber}`)),
  openDirections: (address) => isHandled(openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(address))),
  openAppSettings: () => isHandled(openSettings()),
};
