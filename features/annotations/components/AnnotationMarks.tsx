import { useEffect } from 'react';

import { highlightColors } from '@/constants/tokens';
import { useReadingTheme } from '@/features/reader';
import { setMarks } from '@/services/reading/marks';
import { useReaderSession } from '@/services/reading/session';

import { loadAnnotations } from '../services/annotations';
import { useAnnotationEntries } from '../store';

/** Loads the annotations once the book is displayed, and keeps their marks on the page. */
export function AnnotationMarks() {
  const book = useReaderSession(({ session }) => session?.book);
  const entries = useAnnotationEntries();
  const opacity = useReadingTheme().colors.highlightOpacity;

  useEffect(() => {
    if (book) void loadAnnotations(book);
  }, [book]);

  useEffect(() => {
    const marks = entries.flatMap(({ annotation: { id, type, colour }, range }) =>
      range && type !== 'bookmark'
        ? {
            id,
            range,
            color: highlightColors[colour],
            opacity,
            isPressable: true,
            isUnderlined: type === 'note',
          }
        : [],
    );
    setMarks('annotations', marks);
  }, [entries, opacity]);

  return null;
}
