import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { useSettings } from '@/services/settings';

import { useProviderName } from '../hooks/useProviderName';
import { updateConversation, useConversation } from '../store';

const MAX_QUESTION_LENGTH = 2000;

interface ComposerProps {
  bookId: string;
  isBusy: boolean;
  onAsk(question: string): void;
}

export function Composer({ bookId, isBusy, onAsk }: ComposerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { draft } = useConversation(bookId);
  const providerId = useSettings((settings) => settings.aiProvider);
  const provider = useProviderName(providerId);
  const canAsk = !isBusy && draft.trim() !== '';

  function submitDraft(): void {
    if (!canAsk) return;
    Keyboard.dismiss();
    updateConversation(bookId, { draft: '' });
    onAsk(draft.trim());
  }

  return (
    <View className="gap-1.5 border-t border-divider px-4 py-2">
      <Text variant="caption" color="tertiary" maxFontSizeMultiplier={1.4}>
        {providerId === 'default' ? t('assistant.sendsNothing') : t('assistant.sendsTo', { provider })}
      </Text>
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={t('assistant.field')}
          placeholder={t('assistant.field')}
          placeholderTextColor={colors.tertiary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          enterKeyHint="send"
          maxLength={MAX_QUESTION_LENGTH}
          value={draft}
          onChangeText={(text) => updateConversation(bookId, { draft: text })}
          onSubmitEditing={submitDraft}
          className="min-h-11 min-w-0 flex-1 rounded-sheet border border-outline bg-surface px-4 py-2 text-[16px] text-foreground"
        />
        <Touchable
          aria-label={t('assistant.ask')}
          disabled={!canAsk}
          onPress={submitDraft}
          className="h-11 w-11 items-center justify-center rounded-full bg-primary"
        >
          <Icon name="arrow-up" color="on-primary" />
        </Touchable>
      </View>
    </View>
  );
}
