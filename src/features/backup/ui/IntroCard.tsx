import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

interface IntroCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The card at the top of each backup screen. */
export function IntroCard({
  icon,
  title,
  message,
  children,
}: IntroCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="items-center gap-1 py-2">
        <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-primary-tint">
          <Icon as={icon} color="primary" size={28} />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
