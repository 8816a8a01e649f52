import { totalMemory } from 'expo-device';

import type { Hardware } from '@/services/device/hardware';

export const hardware: Hardware = { getTotalMemoryBytes: () => totalMemory };
