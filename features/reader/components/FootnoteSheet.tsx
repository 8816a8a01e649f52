import { useTranslation } from 'react-i18next';

import { BLOCK_SEPARATOR, type TextPosition } from '@/books/text/types';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { fontFamilies } from '@/constants/tokens';
import { useReadingPrefs } from '@/services/reading/readingPrefs';

import { goToLinkTarget } from '../services/links';

const LINE_HEIGHT_EM = 1.55;

interface FootnoteSheetProps {
  text: string;
  position: TextPosition;
  onClose(): void;
}

export function FootnoteSheet({ text, position, onClose }: FootnoteSheetProps) {
  const { t } = useTranslation();
  const fontSize = useReadingPrefs((prefs) => prefs.fontSize);

  function goToNote(): void {
    onClose();
    void goToLinkTarget(position);
  }

  return (
    <Sheet
      title={t('readerControls.footnote')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('readerControls.goToFootnote')} onPress={goToNote} />}
    >
      {text.split(BLOCK_SEPARATOR).map((paragraph, index) => (
        <Text
          key={index}
          selectable
          style={{
            fontFamily: fontFamilies.serif,
            fontWeight: 'normal',
            fontSize,
            lineHeight: fontSize * LINE_HEIGHT_EM,
          }}
        >
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}
