import { useTranslation } from 'react-i18next';

import type { ProviderId } from '@/constants/aiProviders';

import { PROVIDER_APIS } from '../services/providers';

export function useProviderName(providerId: ProviderId): string {
  const { t } = useTranslation();
  return providerId === 'default' ? t('assistant.defaultName') : PROVIDER_APIS[providerId].name;
}
