import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingsRow, SettingsSwitchRow } from '@/components/SettingsGroup';
import { StepperSlider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import {
  BRIGHTNESS_RANGE,
  FONT_SIZE_RANGE,
  LINE_SPACING_RANGE,
  ZOOM_RANGE,
  type ReadingPrefs,
} from '@/services/reading/readingPrefs';

const INITIAL_BRIGHTNESS = 50;

const RANGES = {
  fontSize: FONT_SIZE_RANGE,
  zoom: ZOOM_RANGE,
  lineSpacing: LINE_SPACING_RANGE,
  brightness: BRIGHTNESS_RANGE,
};

const CHOICES = {
  layout: ['paged', 'vertical'],
  fontFamily: ['book', 'serif', 'sans'],
  margins: ['narrow', 'normal', 'wide'],
} as const;

/** The rows edit the preferences of the open book in the reader, and the defaults in Settings. */
export type ChangePrefs = (changes: Partial<ReadingPrefs>) => void;

interface RowProps<Name extends keyof ReadingPrefs> {
  name: Name;
  value: NonNullable<ReadingPrefs[Name]>;
  onChange: ChangePrefs;
}

export function SliderRow({ name, value, onChange }: RowProps<keyof typeof RANGES>) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <SettingsRow>
      <StepperSlider
        label={t(`layout.prefs.${name}`)}
        range={RANGES[name]}
        value={value}
        valueLabel={name === 'fontSize' ? String(value) : formatPercent(value / 100)}
        onChange={(newValue) => onChange({ [name]: newValue })}
      />
    </SettingsRow>
  );
}

export function ChoiceRow({ name, value, onChange }: RowProps<keyof typeof CHOICES>) {
  const { t } = useTranslation();
  const label = t(`layout.prefs.${name}`);
  return (
    <SettingsRow>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={CHOICES[name].map((choice) => ({ value: choice, label: t(`layout.choices.${choice}`) }))}
        value={value}
        onChange={(choice) => onChange({ [name]: choice })}
      />
    </SettingsRow>
  );
}

export function SwitchRow({
  name,
  value,
  onChange,
}: RowProps<'isJustified' | 'allowsSpreads' | 'keepsScreenAwake' | 'isPdfReflowed'>) {
  const { t } = useTranslation();
  return (
    <SettingsSwitchRow
      title={t(`layout.prefs.${name}`)}
      description={t(`layout.descriptions.${name}`)}
      value={value}
      onChange={(isEnabled) => onChange({ [name]: isEnabled })}
    />
  );
}

interface RowGroupProps {
  prefs: ReadingPrefs;
  onChange: ChangePrefs;
}

export function TypographyRows({ prefs, onChange }: RowGroupProps) {
  return (
    <>
      <SliderRow name="fontSize" value={prefs.fontSize} onChange={onChange} />
      <ChoiceRow name="fontFamily" value={prefs.fontFamily} onChange={onChange} />
      <SliderRow name="lineSpacing" value={prefs.lineSpacing} onChange={onChange} />
      <ChoiceRow name="margins" value={prefs.margins} onChange={onChange} />
      <SwitchRow name="isJustified" value={prefs.isJustified} onChange={onChange} />
    </>
  );
}

export function ScreenRows({ prefs, onChange }: RowGroupProps) {
  const { t } = useTranslation();
  return (
    <>
      <SwitchRow name="allowsSpreads" value={prefs.allowsSpreads} onChange={onChange} />
      <SettingsSwitchRow
        title={t('layout.systemBrightness')}
        value={prefs.brightness === null}
        onChange={(usesSystem) => onChange({ brightness: usesSystem ? null : INITIAL_BRIGHTNESS })}
      />
      {prefs.brightness !== null && (
        <SliderRow name="brightness" value={prefs.brightness} onChange={onChange} />
      )}
      <SwitchRow name="keepsScreenAwake" value={prefs.keepsScreenAwake} onChange={onChange} />
    </>
  );
}
