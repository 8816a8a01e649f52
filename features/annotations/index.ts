import type { FeatureDescriptor } from '@/services/features';

import { AnnotationMarks } from './components/AnnotationMarks';
import { AnnotationsButton } from './components/AnnotationsButton';
import { BookmarkButton, BookmarkRibbon } from './components/Bookmark';
import { NoteEditor } from './components/NoteEditor';
import { SelectionToolbar } from './components/SelectionToolbar';
import { annotationRecordTypes } from './services/backupRecords';
import { selectionActions } from './services/selectionActions';

export const annotationsFeature: FeatureDescriptor = {
  readerTopBarItems: [{ order: 20, Component: BookmarkButton }],
  readerToolbarItems: [{ order: 20, Component: AnnotationsButton }],
  readerOverlays: [AnnotationMarks, BookmarkRibbon, NoteEditor, SelectionToolbar],
  selectionActions,
  backupRecordTypes: annotationRecordTypes,
};
