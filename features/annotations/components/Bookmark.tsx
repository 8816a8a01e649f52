import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { layerStyles } from '@/components/layerStyles';
import { getAdapter } from '@/services/device';
import { getSession, useReaderSession } from '@/services/reading/session';
import { showErrorToast } from '@/services/toasts';

import { listPageBookmarks, toggleBookmark } from '../services/bookmarks';
import { useAnnotationEntries } from '../store';

function useIsBookmarked(): boolean {
  const entries = useAnnotationEntries();
  return useReaderSession(
    ({ session }) => session !== null && listPageBookmarks(entries, session).length > 0,
  );
}

function pressBookmark(): void {
  const session = getSession();
  getAdapter('haptics').playEffect('light');
  if (session) toggleBookmark(session).catch(showErrorToast);
}

export function BookmarkButton() {
  const { t } = useTranslation();
  const isBookmarked = useIsBookmarked();
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'foreground'}
      label={t(isBookmarked ? 'annotations.removeBookmark' : 'annotations.addBookmark')}
      onPress={pressBookmark}
    />
  );
}

export function BookmarkRibbon() {
  const { t } = useTranslation();
  if (!useIsBookmarked()) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('annotations.bookmarked')}
      className="absolute right-0 top-0"
      style={layerStyles.nonInteractive}
    >
      <Icon name="bookmark" color="primary" />
    </View>
  );
}
