import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsValueRow } from '@/components/SettingsGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { collapseWhitespace } from '@/utils/strings';

import { loadLicenseNotices, type LicenseNotice } from '../services/licenses';
import { LoadingState } from './LoadingState';

/** License files are wrapped at 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map(collapseWhitespace)
    .join('\n\n');
}

export function LicensesSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { value: notices, hasFailed, reload } = useAsyncValue(loadLicenseNotices);
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  return (
    <>
      <Sheet title={t('settings.about.licenses')} height="full" onClose={onClose}>
        {notices ? (
          <FlashList
            data={notices}
            keyExtractor={({ name }) => name}
            renderItem={({ item }) => (
              <SettingsValueRow
                title={item.name}
                description={item.license}
                onPress={() => setOpenNotice(item)}
              />
            )}
          />
        ) : (
          <View className="px-5">
            <LoadingState hasFailed={hasFailed} onRetry={reload} />
          </View>
        )}
      </Sheet>
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text selectable variant="caption" color="secondary">
            {unwrapParagraphs(openNotice.text) ||
              t('settings.about.licenseName', { license: openNotice.license })}
          </Text>
        </Sheet>
      )}
    </>
  );
}
