import { hardware } from '@/platform/hardware';

import { deviceModule } from './support/systemModules';

test('getTotalMemoryBytes returns the RAM size of the native module', () => {
  expect(hardware.getTotalMemoryBytes()).toBe(deviceModule.totalMemory);
});
