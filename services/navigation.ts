import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Library: undefined;
  Discover: undefined;
  Stats: undefined;
  Settings: undefined;
};

/** Every stack route. A feature navigates to another feature's screen by name, without importing it. */
export type StackParamList = {
  Backup: undefined;
  Assistant: { bookId: string };
  Reader: undefined;
  ReceiveBook: undefined;
  SendBook: { bookId: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Voices: undefined;
  Translate: { bookId: string } | undefined;
};

export const navigation = createNavigationContainerRef<StackParamList>();

export function openTab(screen: keyof TabParamList): void {
  navigation.navigate('Tabs', { screen }, { pop: true });
}
