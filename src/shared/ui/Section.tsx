import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';

interface SectionProps {
  title: string;
  /** A few muted words beside the title that say what the section is for. */
  hint?: string;
  /** A summary or a link button beside the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A titled card. */
export function Section({
  title,
  hint,
  accessory,
  children,
}: SectionProps): ReactElement {
  return (
    <Card role="group" aria-label={title} className="gap-3">
      <View className="-my-2 min-h-10 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading" className="shrink py-2">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted" className="shrink py-1">
            {hint}
          </Text>
        ) : null}
        {accessory ? (
          <View className="-my-1 min-h-12 max-w-full justify-center">
            {accessory}
          </View>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
