import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TileGroup } from '@/components/Tile';
import { tileGradients } from '@/constants/tokens';
import { useFormatters } from '@/hooks/useFormatters';
import { useBookStore } from '@/services/library/books';
import { useSettings } from '@/services/settings';
import { sumBy } from '@/utils/arrays';

import { useLastBackupLabel } from '../hooks/useLastBackupLabel';

export function BackupStatusTile() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const books = useBookStore((state) => state.books);
  const hasBackup = useSettings((settings) => settings.lastCloudBackupAt !== null);
  return (
    <TileGroup>
      <View
        accessible
        className="min-h-24 flex-1 flex-row items-center gap-4 overflow-hidden rounded-row p-4"
      >
        <GradientFill colors={hasBackup ? tileGradients.green : tileGradients.teal} />
        <Icon name={hasBackup ? 'shield-checkmark-outline' : 'shield-outline'} size={40} color="white" />
        <View className="flex-1 gap-1">
          <Text variant="tile" color="white">
            {useLastBackupLabel()}
          </Text>
          <Text variant="label" color="white">
            {`${t('library.bookCount', { count: books.length })} · ${formatBytes(sumBy(books, ({ fileSize }) => fileSize))}`}
          </Text>
        </View>
      </View>
    </TileGroup>
  );
}
