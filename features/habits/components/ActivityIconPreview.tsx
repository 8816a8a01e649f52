import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GradientFill } from '@/components/GradientFill';
import { Text } from '@/components/Text';
import { ACTIVITY_BADGE_PATHS, ACTIVITY_ICON_NAMES } from '@/constants/appIcons';
import { BRAND_MARK_PATH, BRAND_MARK_SIZE } from '@/constants/brandMark';
import { appIconGradients, fixedColors } from '@/constants/tokens';

import { selectActivityIcon } from '../services/activityIcon';
import { useHistoryStore } from '../store';

export function ActivityIconPreview() {
  const { t } = useTranslation();
  const currentName = useHistoryStore(({ history }) => selectActivityIcon(history?.streak.current ?? 0));
  const summary = t('habits.labeledValue', {
    label: t('habits.icon.title'),
    value: t(`habits.icon.names.${currentName}`),
  });
  return (
    <View accessible role="img" aria-label={summary} className="flex-row gap-2">
      {ACTIVITY_ICON_NAMES.map((name) => (
        <View
          key={name}
          className={`flex-1 items-center gap-1.5 rounded-input p-2.5 ${name === currentName ? 'bg-primary-container' : ''}`}
        >
          <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-row">
            <GradientFill colors={appIconGradients[name]} />
            <View>
              <Svg width={40} height={40} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
                <Path d={BRAND_MARK_PATH + ACTIVITY_BADGE_PATHS[name]} fill={fixedColors.white} />
              </Svg>
            </View>
          </View>
          <Text
            variant="caption"
            color={name === currentName ? 'primary' : 'secondary'}
            className="text-center"
          >
            {t(`habits.icon.names.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
