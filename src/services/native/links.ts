import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { LinksAdapter } from '@/services/adapters';

export const linksAdapter: LinksAdapter = {
  openSettings: () => openSettings(),
  async openDirections({ lat, lng, name }) {
    // Parentheses delimit the label of a geo: URL, and encodeURIComponent leaves them as they are.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    await openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    );
  },
  async openPaymentPage(url) {
    // The in-app browser takes only web pages; a provider may return a upi: link instead.
    await (/^https?:/i.test(url) ? openBrowserAsync(url) : openURL(url));
  },
};
