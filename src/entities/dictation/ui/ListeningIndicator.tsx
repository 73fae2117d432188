import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Text} from '@/components/ui/Text';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import type {DictationStatus} from '../model/dictationState';

type ActiveStatus = Exclude<DictationStatus, 'idle'>;

const STATUS_LABELS: Record<ActiveStatus, string> = {
  authorizing: 'Getting ready…',
  starting: 'Getting ready…',
  listening: 'Listening…',
  restarting: 'Listening…',
  stopping: 'Finishing…',
};

/** Unequal, so that the bars drift out of phase. */
const BAR_DURATIONS_MS = [420, 300, 520, 360, 460];
const BAR_STYLE = {width: 3, height: 20, borderRadius: 2};
const MIN_BAR_SCALE = 0.3;

export function ListeningIndicator({
  status,
}: {
  status: ActiveStatus;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <View aria-hidden className="flex-row gap-[3px]">
        {BAR_DURATIONS_MS.map(durationMs => (
          <PulsingBar key={durationMs} durationMs={durationMs} />
        ))}
      </View>
      {/* Not a live region, because the recognizer would transcribe the screen reader. */}
      <Text variant="item" color="primary" className="shrink">
        {STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

function PulsingBar({durationMs}: {durationMs: number}): ReactElement {
  const {palette} = useTheme();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scaleY: scale.get()}],
  }));

  useEffect(() => {
    const shrinkAnimation = withTiming(MIN_BAR_SCALE, {duration: durationMs});
    scale.set(withRepeat(shrinkAnimation, -1, true));
  }, [scale, durationMs]);

  return (
    <Animated.View
      style={[BAR_STYLE, {backgroundColor: palette.primary}, animatedStyle]}
    />
  );
}
