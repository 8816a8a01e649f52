import { fireEvent, render, screen } from '@testing-library/react-native';

import { createAppIcon } from '@/platform/appIcon';
import { TimePicker } from '@/platform/TimePicker';

import { appIconModule } from './support/habitModules';

test('setIcon restores the primary icon for Default', async () => {
  appIconModule.getAppIconName.mockReturnValue('Streak');
  await createAppIcon().setIcon('Default');
  expect(appIconModule.setAlternateAppIcon.mock.calls).toEqual([[null]]);
});

test('setIcon skips the icon that is already set', async () => {
  appIconModule.getAppIconName.mockReturnValue('Streak');
  await createAppIcon().setIcon('Streak');
  expect(appIconModule.setAlternateAppIcon).not.toHaveBeenCalled();
});

test('TimePicker reports the selected time as HH:mm', () => {
  const onChange = jest.fn();
  render(<TimePicker label="Time" value="19:00" language="en" onChange={onChange} />);
  fireEvent(screen.getByLabelText('Time'), 'change', {
    nativeEvent: { timestamp: Date.parse('2000-01-01T07:05Z') },
  });
  expect(onChange).toHaveBeenCalledWith('07:05');
});
