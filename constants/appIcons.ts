/** Android disables the launcher entry of a user whose icon is removed, so never remove or rename one. */
export const ACTIVITY_ICON_NAMES = ['Resting', 'Reading', 'Streak'] as const;

export type ActivityIconName = (typeof ACTIVITY_ICON_NAMES)[number];
export type AppIconName = ActivityIconName | 'Default';

/** Drawn in the top left corner of the brand mark, in its coordinate system. */
export const ACTIVITY_BADGE_PATHS: Record<ActivityIconName, string> = {
  // A crescent moon
  Resting: 'M14 3A12.5 12.5 0 1 0 27 18.5A10.5 10.5 0 0 1 14 3Z',
  // An open book
  Reading: 'M2 7Q9.5 5 15 9V27Q9.5 23 2 25ZM30 7Q22.5 5 17 9V27Q22.5 23 30 25Z',
  // A flame
  Streak: 'M15 0C16 8 25 11 25 20A11 11 0 0 1 3 20C3 16 5 13 7 11C7.5 14 9 15.5 10.5 15.5C9 10 11 4 15 0Z',
};
