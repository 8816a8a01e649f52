import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createAppIcon } from '@/platform/appIcon';
import { TimePicker } from '@/platform/TimePicker';

import { appIconModule, pickerModules } from './support/habitModules';

test('setIcon enables an alias for Default', async () => {
  appIconModule.getAppIconName.mockReturnValue('Streak');
  await createAppIcon().setIcon('Default');
  expect(appIconModule.setAlternateAppIcon.mock.calls).toEqual([['Default']]);
});

test('setIcon has no effect when MainActivity itself was launched', async () => {
  appIconModule.getAppIconName.mockReturnValue(null);
  await createAppIcon().setIcon('Streak');
  expect(appIconModule.setAlternateAppIcon).not.toHaveBeenCalled();
});

test('setIcon changes the icon once per activity launch', async () => {
  const appIcon = createAppIcon();
  appIconModule.getAppIconName.mockReturnValue('Default');
  await appIcon.setIcon('Resting');
  await appIcon.setIcon('Reading');
  appIconModule.getAppIconName.mockReturnValue('Resting');
  await appIcon.setIcon('Streak');
  expect(appIconModule.setAlternateAppIcon.mock.calls).toEqual([['Resting'], ['Streak']]);
});

test('TimePicker reports the time of the dialog as HH:mm', async () => {
  pickerModules.RNCTimePicker.open.mockResolvedValueOnce({
    action: 'timeSetAction',
    timestamp: Date.parse('2000-01-01T07:05Z'),
  });
  const onChange = jest.fn();
  render(
    <TimePicker
      value="19:00"
      onChange={onChange}
      renderButton={(openDialog) => <Text onPress={openDialog}>Time</Text>}
    />,
  );
  fireEvent.press(screen.getByText('Time'));
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('07:05'));
});
