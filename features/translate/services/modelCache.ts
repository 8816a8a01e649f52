import { getAdapter } from '@/services/device';
import { logError } from '@/utils/logging';

import { loadModel, releaseModel } from '../engine/loadModel';
import type { TranslationModel } from '../engine/translateSentences';
import { getPackDirectory } from './packs';

export const IDLE_TIMEOUT_MS = 30_000;

interface CacheEntry {
  model: Promise<TranslationModel>;
  referenceCount: number;
  cancelEviction?(): void;
}

const entriesByPackId = new Map<string, CacheEntry>();

/** Releases every model that is not in use. */
export function evictIdleModels(): void {
  for (const [packId, entry] of entriesByPackId) {
    if (entry.referenceCount > 0) continue;
    entriesByPackId.delete(packId);
    entry.cancelEviction?.();
    entry.model.then(releaseModel).catch((error: unknown) => logError(`Model "${packId}"`, error));
  }
}

/** Android suspends timers in the background, so leaving the foreground also evicts. */
function scheduleEviction(): () => void {
  const timer = setTimeout(evictIdleModels, IDLE_TIMEOUT_MS);
  const removeListener = getAdapter('lifecycle').addListener(evictIdleModels);
  return () => {
    clearTimeout(timer);
    removeListener();
  };
}

function createEntry(packId: string): CacheEntry {
  const entry = { model: loadModel(getPackDirectory(packId)), referenceCount: 0 };
  entriesByPackId.set(packId, entry);
  // The caller receives the error through `model`. A failed load must not be cached.
  entry.model.catch(() => entriesByPackId.delete(packId));
  return entry;
}

/** Loads the models of `packIds`, evicts other idle ones, and holds them until `releaseModels` is called. */
export function acquireModels(packIds: readonly string[]) {
  const entries = packIds.map((packId) => entriesByPackId.get(packId) ?? createEntry(packId));
  for (const entry of entries) {
    entry.cancelEviction?.();
    entry.referenceCount++;
  }
  evictIdleModels();
  return {
    models: Promise.all(entries.map(({ model }) => model)),
    releaseModels() {
      for (const entry of entries) {
        entry.referenceCount--;
        if (entry.referenceCount === 0) entry.cancelEviction = scheduleEviction();
      }
    },
  };
}
