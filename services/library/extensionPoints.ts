import type { ComponentType } from 'react';

import type { tileGradients } from '@/constants/tokens';
import type { IconName } from '@/services/features';
import type { TranslationKey } from '@/services/i18n';

import type { Book } from './books';

export interface SettingsGroupDefinition {
  /**
   * Ascending. Appearance 10, Reading 20, Listening 30, Translation 40, Reminders 50, AI keys 60,
   * Backup 70, Storage 80, Privacy 90, About 100.
   */
  order: number;
  /** Renders one SettingsGroup. */
  Group: ComponentType;
}

export interface BookActionDefinition {
  /** Ascending. Translate 10, AI 20, Share 30. */
  order: number;
  labelKey: TranslationKey;
  icon: IconName;
  gradient: keyof typeof tileGradients;
  /** Book Details closes before this is called. */
  onPress(book: Book): void;
}

export interface StorageCategoryDefinition {
  labelKey: TranslationKey;
  getByteCount(): Promise<number>;
  /** Set for data that the app rebuilds without a connection. "Clear caches" calls it. */
  clearCache?(): Promise<void>;
  /** Opens the screen on which the user deletes items of this category. */
  openManager?(): void;
}

/** The extension points that the Library and Settings tabs host. */
export interface LibraryExtensionPoints {
  settingsGroups?: SettingsGroupDefinition[];
  storageCategories?: StorageCategoryDefinition[];
  /** The row of equal tiles in Book Details. */
  bookActions?: BookActionDefinition[];
  /** Rendered in Book Details below the collections. Call `onClose` before navigating. */
  bookDetailsSections?: ComponentType<{ book: Book; onClose(): void }>[];
  /** Stacked beside the Continue tile. Each renders one Tile with the class `grow`. */
  libraryTiles?: ComponentType[];
  /** Each renders one HeaderAction before Import, also when the library is empty. */
  libraryHeaderActions?: ComponentType[];
  /** Rendered below the title and author matches. `query` is trimmed, not empty and not debounced. */
  librarySearchSections?: ComponentType<{ query: string }>[];
  /** Docked directly above the tab bar. */
  tabBarAccessories?: ComponentType[];
  /** Discard what was derived from the text of a book. They run after a TXT is decoded with another encoding. */
  bookTextChangeTasks?: ((bookId: string) => void | Promise<void>)[];
  /**
   * Stop work on a deleted book and delete its data outside the library database, whose rows cascade.
   * They run after the row is deleted, also for a failed import, and again at startup if interrupted.
   */
  bookCleanupTasks?: ((bookId: string) => void | Promise<void>)[];
}
