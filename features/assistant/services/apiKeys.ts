import * as z from 'zod';
import { create } from 'zustand';

import { REMOTE_PROVIDER_IDS, type RemoteProviderId } from '@/constants/aiProviders';
import { getAdapter } from '@/services/device';
import { createSingleFlight } from '@/utils/singleFlight';

const INSTALLATION_MARKER_PATH = 'assistant/installed';

/** A key is sent in a header, so it must be printable ASCII without spaces. */
export const apiKeySchema = z
  .string()
  .trim()
  .regex(/^[!-~]{12,500}$/);

/** The masked form of each stored key. The keys themselves are read only for a request. */
export const useKeyHints = create<Partial<Record<RemoteProviderId, string>>>(() => ({}));

const runSingleFlight = createSingleFlight<void>();

function getSecretName(providerId: RemoteProviderId): string {
  return `aiKey.${providerId}`;
}

function publishKeyHint(providerId: RemoteProviderId, apiKey: string | null): void {
  useKeyHints.setState({ [providerId]: apiKey ? `••••${apiKey.slice(-4)}` : undefined });
}

export async function deleteApiKey(providerId: RemoteProviderId): Promise<void> {
  await getAdapter('secureStore').deleteSecret(getSecretName(providerId));
  publishKeyHint(providerId, null);
}

/** The iOS Keychain keeps its items when the app is uninstalled. */
function deleteKeysOfEarlierInstallation(): Promise<void> {
  return runSingleFlight(INSTALLATION_MARKER_PATH, async () => {
    const files = getAdapter('files');
    if (await files.hasPath(INSTALLATION_MARKER_PATH)) return;
    await Promise.all(REMOTE_PROVIDER_IDS.map(deleteApiKey));
    await files.writeFile(INSTALLATION_MARKER_PATH, '');
  });
}

export async function readApiKey(providerId: RemoteProviderId): Promise<string | null> {
  await deleteKeysOfEarlierInstallation();
  return getAdapter('secureStore').getSecret(getSecretName(providerId));
}

export async function saveApiKey(providerId: RemoteProviderId, apiKey: string): Promise<void> {
  await deleteKeysOfEarlierInstallation();
  await getAdapter('secureStore').setSecret(getSecretName(providerId), apiKey);
  publishKeyHint(providerId, apiKey);
}

export async function loadKeyHints(): Promise<void> {
  for (const providerId of REMOTE_PROVIDER_IDS) publishKeyHint(providerId, await readApiKey(providerId));
}
