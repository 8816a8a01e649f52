import { resumePreparation } from '@/services/content/preparationQueue';
import type { FeatureDescriptor } from '@/services/features';

import { DirectoryImportAction } from './components/DirectoryImportAction';
import { EncodingSection } from './components/EncodingSection';
import { ImportSheetLayer } from './components/ImportSheet';
import { resumeImports } from './services/importQueue';
import { receiveIncomingFiles } from './services/incomingFiles';

export { ImportStatusBanner } from './components/ImportStatusBanner';
export { describeImportError } from './services/importFailure';
export { importFile, type ImportResult } from './services/importFile';
export { pickAndImportFiles } from './services/importSheet';

export const importFeature: FeatureDescriptor = {
  rootLayers: [ImportSheetLayer],
  startupTasks: [resumePreparation, resumeImports, receiveIncomingFiles],
  libraryHeaderActions: [DirectoryImportAction],
  bookDetailsSections: [EncodingSection],
};
