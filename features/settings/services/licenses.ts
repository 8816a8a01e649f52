import { getAdapter } from '@/services/device';
import { getRuntimeAssetPath } from '@/services/runtimeAssets';

export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Empty when the package has no license file. */
  text: string;
}

/** Reads the list that scripts/runtime/licenses.ts generates. */
export async function loadLicenseNotices(): Promise<LicenseNotice[]> {
  return JSON.parse(await getAdapter('files').readText(await getRuntimeAssetPath('licenses.json')));
}
