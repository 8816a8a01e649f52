import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { navigation } from '@/services/navigation';
import { useReaderSession } from '@/services/reading/session';

import { usePositionLabels } from '../hooks/usePositionLabels';
import { BarItems } from './Contributions';
import { OverflowMenu } from './OverflowMenu';

export function TopBar() {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const title = useReaderSession(({ session }) => session?.book.title);
  const isReady = useReaderSession(({ session }) => session?.status === 'ready');
  const labels = usePositionLabels();
  return (
    <View
      className="absolute inset-x-0 top-0 border-b border-divider bg-surface"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="min-h-14 flex-row items-center px-1.5">
        <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
        <View className={`flex-1 px-1 ${isReady ? '' : 'mr-11'}`}>
          <Text
            maxFontSizeMultiplier={1.4}
            role="heading"
            variant="item-title"
            numberOfLines={1}
            className="text-center"
          >
            {title}
          </Text>
          {labels?.chapter ? (
            <Text
              maxFontSizeMultiplier={1.4}
              variant="caption"
              color="tertiary"
              numberOfLines={1}
              className="text-center"
            >
              {labels.chapter}
            </Text>
          ) : null}
        </View>
        {isReady && <BarItems extensionPoint="readerTopBarItems" />}
        {isReady && <OverflowMenu />}
      </View>
    </View>
  );
}
