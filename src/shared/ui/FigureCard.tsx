import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Divider} from '@/components/ui/Divider';
import {Text} from '@/components/ui/Text';

interface FigureCardProps {
  label: string;
  figure: string;
  /** ValueRows. */
  children: ReactNode;
}

/** One large figure above its details. */
export function FigureCard({
  label,
  figure,
  children,
}: FigureCardProps): ReactElement {
  return (
    <Card role="group" aria-label={label} className="gap-3">
      <View accessible className="items-center">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}>
          {figure}
        </Text>
      </View>
      <Divider />
      {children}
    </Card>
  );
}
