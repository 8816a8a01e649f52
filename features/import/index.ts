import { resumePreparation } from '@/services/content/preparationQueue';
import type { FeatureDescriptor } from '@/services/features';

import { DirectoryImportAction } from './components/DirectoryImportAction';
import { EncodingSection } from './components/EncodingSection';
import { ImportSheetLayer } from './components/ImportSheet';
import { IncomingFilesLayer } from './components/IncomingFilesLayer';
import { resumeImports } from './services/importQueue';

export { ImportStatusBanner } from './components/ImportStatusBanner';
export { describeImportError } from './services/importFailure';
export { importFile, type ImportResult } from './services/importFile';
export { pickAndImportFiles } from './services/importSheet';

export const importFeature: FeatureDescriptor = {
  rootLayers: [ImportSheetLayer, IncomingFilesLayer],
  startupTasks: [resumePreparation, resumeImports],
  libraryHeaderActions: [DirectoryImportAction],
  bookDetailsSections: [EncodingSection],
};
