import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';

interface SectionProps {
  title: string;
  /** A summary or a link button beside the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A titled card. */
export function Section({
  title,
  accessory,
  children,
}: SectionProps): ReactElement {
  return (
    <Card role="group" aria-label={title} className="gap-3">
      <View className="-my-3 min-h-12 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading" className="shrink py-3">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}
