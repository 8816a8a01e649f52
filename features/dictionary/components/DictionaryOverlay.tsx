import { useEffect } from 'react';

import { useSelection } from '@/services/reading/selection';
import { logError } from '@/utils/logging';

import { lookUpWord } from '../services/lookUp';
import { wordnetDatabase } from '../services/wordnetDatabase';
import { closeDictionarySheet, useDictionaryStore } from '../store';
import { DefinitionSheet } from './DefinitionSheet';
import { MentionsSheet } from './MentionsSheet';

/** Installs and opens the databases while the user is still choosing an action. */
async function warmUpDictionaries(): Promise<void> {
  await lookUpWord(await wordnetDatabase.getDatabase(), 'the', 'en');
}

export function DictionaryOverlay() {
  const sheet = useDictionaryStore((state) => state.sheet);
  const isWordSelected = useSelection(({ selection }) => /^\S+$/.test(selection?.passage.text ?? ''));
  useEffect(() => closeDictionarySheet, []);
  useEffect(() => {
    if (isWordSelected) warmUpDictionaries().catch((error: unknown) => logError('warmUpDictionaries', error));
  }, [isWordSelected]);
  if (!sheet) return null;
  return sheet.type === 'definition' ? (
    <DefinitionSheet passage={sheet.passage} />
  ) : (
    <MentionsSheet passage={sheet.passage} />
  );
}
