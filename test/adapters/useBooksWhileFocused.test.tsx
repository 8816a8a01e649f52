import './support/uiLibraries';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { useBooksWhileFocused } from '@/hooks/useBooksWhileFocused';
import { useBookStore } from '@/services/library/books';
import { navigation } from '@/services/navigation';

const Stack = createNativeStackNavigator();
const onRender = jest.fn();

function LibraryScreen() {
  onRender(useBooksWhileFocused());
  return null;
}

function changeBooksWhileCovered(books) {
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={LibraryScreen} />
        <Stack.Screen name="Reader">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  onRender.mockClear();
  act(() => {
    navigation.navigate('Reader');
    useBookStore.setState({ books });
  });
}

test('a covered screen does not render for a progress change', () => {
  changeBooksWhileCovered([{ progress: 0.1 }]);
  expect(onRender).not.toHaveBeenCalled();
});

test('a screen receives the changed books when it regains focus', () => {
  changeBooksWhileCovered([{ progress: 0.2 }]);
  act(() => navigation.goBack());
  expect(onRender).toHaveBeenLastCalledWith([{ progress: 0.2 }]);
});
