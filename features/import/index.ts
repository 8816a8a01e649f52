import { resumePreparation } from '@/services/content/preparationQueue';
import type { FeatureDescriptor } from '@/services/features';

import { ImportSheetLayer } from './components/ImportSheet';

export { ImportStatusBanner } from './components/ImportStatusBanner';
export { importFile } from './services/importFile';
export { pickAndImportFiles } from './services/importSheet';

export const importFeature: FeatureDescriptor = {
  rootLayers: [ImportSheetLayer],
  startupTasks: [resumePreparation],
};
