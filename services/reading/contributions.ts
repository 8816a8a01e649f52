import type { ComponentType } from 'react';

import type { IconName } from '@/services/features';
import type { TranslationKey } from '@/services/i18n';

import type { ReaderSession } from './session';

/**
 * A button in one of the reader's bars, mounted only while the bars are visible. Items are sorted by
 * ascending `order`. Top bar: search 10, bookmark 20. Toolbar: contents 10, notes 20, appearance 30,
 * auto-scroll 40, listen 50.
 */
export interface ReaderBarItem {
  order: number;
  Component: ComponentType;
}

/** The menu and the bars close before `onPress` runs. Actions are sorted by ascending `order`. */
export interface ReaderMenuAction {
  order: number;
  icon: IconName;
  labelKey: TranslationKey;
  isAvailable?(session: ReaderSession): boolean;
  onPress(session: ReaderSession): void;
}
