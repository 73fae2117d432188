import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 p-8">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-primary-tint">
        <Icon as={icon} color="primary" size={36} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      <View className="mt-4 gap-2 self-stretch">{children}</View>
    </ScrollView>
  );
}
