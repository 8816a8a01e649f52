import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TabBar } from '@/components/TabBar';
import { useTheme } from '@/components/theme';
import { listContributions } from '@/services/features';
import { navigation, openTab, type StackParamList, type TabParamList } from '@/services/navigation';

const Stack = createNativeStackNavigator<StackParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };
const PLACEHOLDER_OPTIONS = { gestureEnabled: false, animation: 'none', freezeOnBlur: false } as const;

function TabNavigator() {
  const tabs = listContributions('tabs');
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={({ state }) => (
        <>
          {listContributions('tabBarAccessories').map((Accessory, index) => (
            <Accessory key={index} />
          ))}
          <TabBar tabs={tabs} activeIndex={state.index} onSelect={openTab} />
        </>
      )}
    >
      {tabs.map(({ name, Screen }) => (
        <Tabs.Screen key={name} name={name} component={Screen} />
      ))}
    </Tabs.Navigator>
  );
}

export function Navigator() {
  const { isDark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  // On iOS, the top stack screen decides the status bar style, and StatusBar elements have no effect.
  const stackOptions = { ...SCREEN_OPTIONS, statusBarStyle: isDark ? 'light' : 'dark' } as const;
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {listContributions('screens').map(({ name, Screen, isPlaceholder }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={Screen}
            options={isPlaceholder ? PLACEHOLDER_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
