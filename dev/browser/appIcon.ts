import { createIconSvg, FAVICON_SPEC } from '@/scripts/iconSvg';
import type { AppIcon } from '@/services/device/appIcon';

/** Changes the icon of the browser tab. */
export const appIcon: AppIcon = {
  requiredAppState: 'foreground',
  async setIcon(name) {
    const iconUrl = `data:image/svg+xml,${encodeURIComponent(createIconSvg(name, FAVICON_SPEC))}`;
    document.querySelector('link[rel~="icon"]')?.setAttribute('href', iconUrl);
  },
};
