import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { RemoteProviderId } from '@/constants/aiProviders';
import { useSettings } from '@/services/settings';
import { sumBy } from '@/utils/arrays';

import { createPrompts } from '../services/prompts';
import { getModel, PROVIDER_APIS } from '../services/providers';
import type { AiRequest } from '../services/types';

interface ConfirmationSheetProps {
  providerId: RemoteProviderId;
  request: AiRequest;
  onConfirm(): void;
  onCancel(): void;
}

/** Lists all the text that `request` would send. */
export function ConfirmationSheet({ providerId, request, onConfirm, onCancel }: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const model = useSettings((settings) => getModel(settings, providerId));
  const provider = PROVIDER_APIS[providerId].name;
  const partCount = createPrompts(request).length;
  const questionItems =
    request.type === 'question'
      ? [
          { label: t('assistant.field'), text: request.question },
          { label: t('assistant.selection'), text: request.selectedText ?? '' },
        ]
      : [];
  const items = [
    ...questionItems.filter(({ text }) => text !== ''),
    ...request.passages.map(({ pageLabel, text }) => ({ label: t('assistant.page', { pageLabel }), text })),
  ];
  const characterCount = sumBy(items, ({ text }) => text.length);
  return (
    <Sheet
      height="full"
      title={t('assistant.confirm.title', { provider })}
      onClose={onCancel}
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} className="grow" />
          <Button label={t('assistant.confirm.send')} onPress={onConfirm} className="grow" />
        </View>
      }
    >
      <FlashList
        tabIndex={0}
        data={items}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-3">
            <Text color="secondary">
              {t('assistant.confirm.message', { provider, model, characterCount })}
            </Text>
            {partCount > 1 && <Banner message={t('assistant.confirm.parts', { partCount })} />}
          </View>
        }
        renderItem={({ item }) => (
          <View className="gap-1 border-t border-divider px-5 py-3">
            <Text variant="label" color="primary">
              {item.label}
            </Text>
            <Text variant="item-title" className="font-normal">
              {item.text}
            </Text>
          </View>
        )}
      />
    </Sheet>
  );
}
