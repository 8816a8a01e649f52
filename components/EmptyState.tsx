import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IconName | ReactElement;
  title: string;
  message: string;
  /** A primary button and at most one text button. */
  children?: ReactNode;
}

/** The layout of both empty states and error states. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 p-6"
    >
      {typeof illustration === 'string' ? (
        <View className="mb-3 h-20 w-20 items-center justify-center rounded-dialog bg-primary-container">
          <Icon name={illustration} size={40} color="primary" />
        </View>
      ) : (
        illustration
      )}
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-sm text-center">
        {message}
      </Text>
      <View className="mt-4 max-w-full flex-row flex-wrap justify-center gap-3">{children}</View>
    </ScrollView>
  );
}
