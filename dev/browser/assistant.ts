import { PROVIDER_BASE_URLS, REMOTE_PROVIDER_IDS, type ProviderBaseUrls } from '@/constants/aiProviders';
import type { SecureStore } from '@/services/device/secureStore';

/** A browser has no keychain, so a secret lasts only as long as the tab. */
export const secureStore: SecureStore = {
  getSecret: async (name) => sessionStorage.getItem(name),
  setSecret: async (name, value) => sessionStorage.setItem(name, value),
  deleteSecret: async (name) => sessionStorage.removeItem(name),
};

/** With `?aiPort=N`, every provider is served by the loopback server on port N. */
export function getProviderBaseUrls(): ProviderBaseUrls {
  const port = Number(new URLSearchParams(location.search).get('aiPort'));
  const baseUrls = { ...PROVIDER_BASE_URLS };
  if (port) for (const id of REMOTE_PROVIDER_IDS) baseUrls[id] = `http://127.0.0.1:${port}/${id}`;
  return baseUrls;
}
