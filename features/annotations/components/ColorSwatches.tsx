import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { fixedColors, highlightColors } from '@/constants/tokens';
import { getAdapter } from '@/services/device';

import { ANNOTATION_COLORS, type AnnotationColor } from '../services/annotationRows';

interface ColorSwatchesProps {
  label: string;
  /** `checkbox` is for a group in which several colors can be selected. */
  role?: 'radio' | 'checkbox';
  selectedColors: readonly AnnotationColor[];
  onPress(color: AnnotationColor): void;
}

export function ColorSwatches({ label, role = 'radio', selectedColors, onPress }: ColorSwatchesProps) {
  const { t } = useTranslation();

  function pressColor(color: AnnotationColor): void {
    getAdapter('haptics').playEffect('light');
    onPress(color);
  }

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="grow flex-row justify-around"
    >
      {ANNOTATION_COLORS.map((color) => (
        <Touchable
          key={color}
          role={role}
          aria-label={t(`annotations.colors.${color}`)}
          aria-checked={selectedColors.includes(color)}
          onPress={() => pressColor(color)}
          className="h-11 w-11 items-center justify-center"
        >
          <View
            className="h-6 w-6 items-center justify-center rounded-full border border-black/20"
            style={{ backgroundColor: highlightColors[color] }}
          >
            {selectedColors.includes(color) && (
              <Ionicons aria-hidden name="checkmark" size={18} color={fixedColors.black} />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
