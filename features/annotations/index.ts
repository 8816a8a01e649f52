import type { FeatureDescriptor } from '@/services/features';

import { AnnotationMarks } from './components/AnnotationMarks';
import { BookmarkButton, BookmarkRibbon } from './components/Bookmark';
import { NoteEditor } from './components/NoteEditor';
import { SelectionToolbar } from './components/SelectionToolbar';
import { selectionActions } from './services/selectionActions';

export { annotationSchema, listAnnotations, type Annotation } from './services/annotationRows';

export const annotationsFeature: FeatureDescriptor = {
  readerTopBarItems: [{ order: 20, Component: BookmarkButton }],
  readerOverlays: [AnnotationMarks, BookmarkRibbon, NoteEditor, SelectionToolbar],
  selectionActions,
};
