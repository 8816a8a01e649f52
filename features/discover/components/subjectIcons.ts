import type { IconName } from '@/components/Icon';

import type { Subject } from '../services/catalogue';

export const SUBJECT_ICONS: Record<Subject, IconName> = {
  classics: 'ribbon-outline',
  comics: 'chatbubbles-outline',
  adventure: 'compass-outline',
  mystery: 'finger-print-outline',
  romance: 'rose-outline',
  'science-fiction': 'planet-outline',
  fantasy: 'moon-outline',
  children: 'balloon-outline',
  africa: 'earth-outline',
  poetry: 'leaf-outline',
  drama: 'ticket-outline',
  fiction: 'book-outline',
  philosophy: 'bulb-outline',
  history: 'hourglass-outline',
  biography: 'person-outline',
  science: 'flask-outline',
  essays: 'pencil-outline',
};
