import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';

import { parseShareCode, type ShareCode } from '../services/shareCode';

export function PasteCodeSheet({ onCode, onClose }: { onCode(code: ShareCode): void; onClose(): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string>();

  function submitCode(): void {
    const code = parseShareCode(text);
    if (!code) return setRejectedText(text);
    onClose();
    onCode(code);
  }

  return (
    <Sheet
      title={t('nearby.pasteCode')}
      onClose={onClose}
      footer={<Button label={t('nearby.connect')} onPress={submitCode} />}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t('nearby.codeLabel')}
        description={t('nearby.codeDescription')}
        error={text === rejectedText ? t('nearby.invalidCode') : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
