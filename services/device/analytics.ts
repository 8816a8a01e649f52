/** A closed set, so that no title, text or other user data can become an event name. */
export type AnalyticsEventName =
  | 'annotation_created'
  | 'assistant_asked'
  | 'backup_exported'
  | 'backup_restored'
  | 'book_downloaded'
  | 'book_imported'
  | 'book_opened'
  | 'book_searched'
  | 'book_shared'
  | 'collection_created'
  | 'goal_reached'
  | 'quote_card_shared'
  | 'read_aloud_started'
  | 'translation_started'
  | 'voice_installed'
  | 'word_looked_up';

export interface Analytics {
  track(name: AnalyticsEventName, count: number): void;
}
