export const REMOTE_PROVIDER_IDS = ['gemini', 'openai', 'anthropic', 'deepseek'] as const;
export const PROVIDER_IDS = ['default', ...REMOTE_PROVIDER_IDS] as const;

export type RemoteProviderId = (typeof REMOTE_PROVIDER_IDS)[number];
export type ProviderId = (typeof PROVIDER_IDS)[number];
export type ProviderBaseUrls = Record<RemoteProviderId, string>;

export const PROVIDER_BASE_URLS: ProviderBaseUrls = {
  gemini: 'https://generativelanguage.googleapis.com',
  openai: 'https://api.openai.com',
  anthropic: 'https://api.anthropic.com',
  deepseek: 'https://api.deepseek.com',
};
