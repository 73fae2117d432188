import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {
  formatMonthlyUsage,
  useMonthlyJobCount,
} from '@/entities/job/model/useMonthlyJobCount';
import {useIsPro} from '@/entities/subscription/model/useIsPro';

/** The free plan's counter, for the header of Jobs. */
export function MonthlyUsage(): ReactElement | null {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const jobCount = useMonthlyJobCount();
  if (isPro || jobCount === undefined) {
    return null;
  }

  return (
    <Pressable
      className="min-h-12 shrink justify-center px-3"
      onPress={() => navigation.navigate('Upgrade', {})}>
      <Text
        variant="caption"
        color="on-header"
        maxFontSizeMultiplier={1.2}
        className="text-right">
        {formatMonthlyUsage(jobCount)}
      </Text>
    </Pressable>
  );
}
