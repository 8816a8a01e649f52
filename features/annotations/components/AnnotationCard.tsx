import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { BookManifest } from '@/books/manifest';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii } from '@/constants/tokens';
import { hideBars } from '@/features/reader';
import { goToPosition } from '@/services/reading/surface';
import { showErrorToast, showToast } from '@/services/toasts';

import { formatEntryCaption } from '../services/annotationList';
import { deleteWithUndo } from '../services/annotations';
import { openNoteEditor, type AnnotationEntry } from '../store';
import { PassageQuote } from './PassageQuote';

const DELETE_DISTANCE = 96;
const MAX_LINE_COUNT = 5;

function DeleteBackground() {
  return (
    <View aria-hidden className="m-px flex-1 items-end justify-center rounded-row bg-error px-6">
      <Icon name="trash-outline" color="on-primary" />
    </View>
  );
}

export function AnnotationCard({ entry, manifest }: { entry: AnnotationEntry; manifest: BookManifest }) {
  const { t } = useTranslation();
  const { annotation, range } = entry;
  const [isSwiped, setIsSwiped] = useState(false);
  const deleteEntry = () => void deleteWithUndo(entry).catch(showErrorToast);

  function openPassage(): void {
    if (isSwiped) return;
    if (!range) return showToast({ message: t('annotations.unresolved') });
    void goToPosition(range.start);
    hideBars();
  }

  return (
    <Swipeable
      // The list recycles rows, and the swipe offset must not pass to another annotation.
      key={annotation.id}
      containerStyle={styles.card}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      onSwipeableWillOpen={deleteEntry}
    >
      <View testID="annotation" className="rounded-row border border-divider bg-background">
        <Touchable
          onPress={openPassage}
          accessibilityActions={[{ name: 'delete', label: t('annotations.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteEntry()}
          className={`px-3 ${annotation.selectedText ? 'pt-3' : ''}`}
        >
          <View className="gap-2">
            <PassageQuote annotation={annotation} numberOfLines={range ? MAX_LINE_COUNT : undefined} />
            {annotation.noteText ? <Text numberOfLines={MAX_LINE_COUNT}>{annotation.noteText}</Text> : null}
            {annotation.draftText ? (
              <Text color="secondary" numberOfLines={2}>
                <Text variant="label" color="primary">
                  {t('annotations.draft')}
                </Text>{' '}
                {annotation.draftText}
              </Text>
            ) : null}
          </View>
          <View className="min-h-11 justify-center pr-20">
            <Text variant="caption" color="tertiary">
              {formatEntryCaption(manifest, entry)}
            </Text>
          </View>
        </Touchable>
        <View className="absolute bottom-0 right-0 flex-row">
          {annotation.type !== 'bookmark' && (
            <IconButton
              icon="create-outline"
              color="tertiary"
              label={t(annotation.type === 'note' ? 'annotations.editNote' : 'annotations.addNote')}
              onPress={() => openNoteEditor(annotation.id)}
            />
          )}
          <IconButton
            icon="trash-outline"
            color="tertiary"
            label={t('annotations.delete')}
            onPress={deleteEntry}
          />
        </View>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginBottom: 8, borderRadius: radii.row },
});
