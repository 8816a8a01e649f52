import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { listContributions } from '@/services/features';
import type { Book } from '@/services/library/books';
import {
  getReadingStatus,
  markBookFinished,
  markBookUnread,
  restoreReadingStatus,
} from '@/services/library/readingStatus';
import { openBook } from '@/services/reading/openBook';
import { showErrorToast, showToast } from '@/services/toasts';

import { closeBookDetails } from '../../store';

const STATUS_ACTIONS = [
  { status: 'finished', icon: 'checkmark-circle-outline', markBook: markBookFinished },
  { status: 'unread', icon: 'refresh-outline', markBook: markBookUnread },
] as const;

function StatusButtons({ book }: { book: Book }) {
  const { t } = useTranslation();

  function changeStatus({ status, markBook }: (typeof STATUS_ACTIONS)[number]): void {
    const action = {
      label: t('common.undo'),
      onPress: () => void restoreReadingStatus(book).catch(showErrorToast),
    };
    markBook(book.id).then(
      () => showToast({ message: t(`library.details.marked.${status}`), action }),
      showErrorToast,
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {STATUS_ACTIONS.filter(({ status }) => status !== getReadingStatus(book)).map((action) => (
        <Button
          key={action.status}
          isCompact
          variant="secondary"
          icon={action.icon}
          label={t(`library.details.mark.${action.status}`)}
          onPress={() => changeStatus(action)}
          className="shrink grow"
        />
      ))}
    </View>
  );
}

export function BookActions({ book }: { book: Book }) {
  const { t } = useTranslation();
  const actions = listContributions('bookActions');

  function runAction(action: (book: Book) => void): void {
    closeBookDetails();
    action(book);
  }

  return (
    <View className="gap-2">
      <Button
        icon="book-outline"
        label={t(`library.details.read.${getReadingStatus(book)}`)}
        onPress={() => runAction(openBook)}
      />
      <StatusButtons book={book} />
      {actions.length > 0 && (
        <View className="flex-row gap-2">
          {actions.map(({ labelKey, icon, gradient, onPress }) => (
            <Tile
              key={labelKey}
              gradient={gradient}
              accessibilityLabel={t(labelKey)}
              onPress={() => runAction(onPress)}
              className="min-h-[72px] flex-1 items-center justify-center gap-1 px-1 py-2"
            >
              <Icon name={icon} color="white" />
              <Text variant="label" color="white" maxFontSizeMultiplier={1.3} className="text-center">
                {t(labelKey)}
              </Text>
            </Tile>
          ))}
        </View>
      )}
    </View>
  );
}
