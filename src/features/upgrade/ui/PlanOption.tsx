import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import type {Product} from '@/shared/services/billing';
import {PLANS} from '../model/plans';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onPress(): void;
}

export function PlanOption({
  product,
  isSelected,
  onPress,
}: PlanOptionProps): ReactElement {
  const {name, period} = PLANS[product.id];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className={`gap-1 rounded-2xl border-2 p-4 ${isSelected ? 'border-primary bg-primary-tint' : 'border-divider bg-surface'}`}
      onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <Text variant="heading">{name}</Text>
        <Icon
          as={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'primary' : 'muted'}
        />
      </View>
      <Text variant="title">
        {product.displayPrice}
        <Text variant="caption" color="muted">{` a ${period}`}</Text>
      </Text>
    </Pressable>
  );
}
