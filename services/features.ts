import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentType } from 'react';

import type { BackupRecordType } from '@/services/backup/recordType';
import type { TranslationKey } from '@/services/i18n';
import type { LibraryExtensionPoints } from '@/services/library/extensionPoints';
import type { StackParamList, TabParamList } from '@/services/navigation';
import type { ReaderBarItem, ReaderMenuAction } from '@/services/reading/contributions';
import type { SelectionAction } from '@/services/reading/selection';
import { logError } from '@/utils/logging';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface TabDefinition {
  name: keyof TabParamList;
  labelKey: TranslationKey;
  icon: IconName;
  activeIcon: IconName;
  Screen: ComponentType;
}

export interface ScreenDefinition {
  name: keyof StackParamList;
  /** Reads its parameters with `useRoute`. */
  Screen: ComponentType;
  /** True for an empty route below a root layer. It has no transition and no back swipe. */
  isPlaceholder?: boolean;
}

/** What a feature contributes to the app. The host of each extension point renders the contributions. */
export interface FeatureDescriptor extends LibraryExtensionPoints {
  tabs?: TabDefinition[];
  screens?: ScreenDefinition[];
  /** Mounted permanently, above the navigator and below the overlays. */
  rootLayers?: ComponentType[];
  /** Icon buttons at the end of the reader's top bar. */
  readerTopBarItems?: ReaderBarItem[];
  /** Toolbar buttons in the reader's bottom bar. */
  readerToolbarItems?: ReaderBarItem[];
  /** Rows of the reader's overflow menu. */
  readerMenuActions?: ReaderMenuAction[];
  /** Drawn over the page while a book is displayed. Their parent has the bounds of the WebView. */
  readerOverlays?: ComponentType[];
  /** Stacked below the page, which shrinks to make room. Each renders null while it is inactive. */
  readerDockedBars?: ComponentType[];
  /** Buttons of the toolbar that appears for selected text. */
  selectionActions?: SelectionAction[];
  /** The feature's user data that a backup holds. */
  backupRecordTypes?: BackupRecordType[];
  /** Run once, after the first screen is displayed. */
  startupTasks?: (() => void | Promise<void>)[];
}

let registeredFeatures: readonly FeatureDescriptor[] = [];

export function registerFeatures(features: readonly FeatureDescriptor[]): void {
  registeredFeatures = features;
}

function getOrder(contribution: object): number {
  return 'order' in contribution ? Number(contribution.order) : 0;
}

/** Returns every feature's contributions to `extensionPoint`, by their `order` or else as registered. */
export function listContributions<Name extends keyof FeatureDescriptor>(extensionPoint: Name) {
  return registeredFeatures
    .flatMap((feature): object[] => feature[extensionPoint] ?? [])
    .sort((first, second) => getOrder(first) - getOrder(second)) as NonNullable<FeatureDescriptor[Name]>;
}

let hasRunStartupTasks = false;

/** Runs each startup task once per process, also when the error boundary remounts the app. */
export function runStartupTasks(): void {
  if (hasRunStartupTasks) return;
  hasRunStartupTasks = true;
  for (const task of listContributions('startupTasks')) {
    Promise.resolve()
      .then(task)
      .catch((error: unknown) => logError(`Startup task ${task.name}`, error));
  }
}
