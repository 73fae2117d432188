import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {useScaledSize} from '@/components/ui/theme/useScaledSize';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** A figure beside the text. It moves below the text when both do not fit. */
  value?: ReactNode;
  /** Must not be interactive if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

const MIN_TEXT_WIDTH = 120;
const ROW_CLASS_NAME = 'min-h-12 flex-row items-center gap-3';

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const flexBasis = useScaledSize(MIN_TEXT_WIDTH);
  const content = (
    <>
      {icon && <Icon as={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow" style={{flexBasis}}>
          <Text variant="item" color={isDestructive ? 'danger' : 'foreground'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable className={ROW_CLASS_NAME} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
