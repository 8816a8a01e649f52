import { randomUUID } from 'expo-crypto';

import type { Random } from '@/services/device/system';

export const random: Random = { createUuid: () => randomUUID() };
