import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {useScaledSize} from '@/components/ui/theme/useScaledSize';
import type {LabeledAction} from './labeledAction';

const MIN_WIDTH = 136;

interface FigureTileProps extends LabeledAction {
  /** Undefined until it has loaded. */
  figure: string | undefined;
  caption: string;
}

/** A card that opens the screen behind its figure. Tiles share a wrapping row. */
export function FigureTile({
  label,
  figure = '–',
  caption,
  onPress,
}: FigureTileProps): ReactElement {
  const flexBasis = useScaledSize(MIN_WIDTH);
  return (
    <Pressable className="shrink grow" style={{flexBasis}} onPress={onPress}>
      <Card className="grow gap-1">
        <View className="-mr-1 flex-row items-center">
          <Text variant="label" color="primary" className="flex-1">
            {label}
          </Text>
          <Icon as={ChevronRight} color="primary" size={18} />
        </View>
        <Text variant="figure">{figure}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Card>
    </Pressable>
  );
}
