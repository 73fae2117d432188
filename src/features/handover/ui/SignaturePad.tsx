import {type ReactElement, useRef, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import type {Point} from '@/entities/handover/model/geometry';
import {
  SIGNATURE_SIZE,
  SIGNATURE_STROKE_WIDTH,
} from '@/entities/handover/model/signature';
import {useViewBox} from '../model/useViewBox';

interface SignaturePadProps {
  pathData: string;
  /** Receives each finished stroke. Omitted when the signature is read-only. */
  onStroke?(pathData: string): void;
}

export function SignaturePad({
  pathData,
  onStroke,
}: SignaturePadProps): ReactElement {
  const {palette} = useTheme();
  const {containerProps, svgProps, convertPoint} = useViewBox(SIGNATURE_SIZE);
  // A ref as well as state, because several touch events can arrive between renders.
  const pointsRef = useRef<string[]>([]);
  const [stroke, setStroke] = useState('');

  function extendStroke(touch: Point): void {
    const {x, y} = convertPoint(touch);
    const point = `${x} ${y}`;
    if (point !== pointsRef.current.at(-1)) {
      pointsRef.current.push(point);
      setStroke(buildStroke(pointsRef.current));
    }
  }

  function endStroke(): void {
    onStroke?.(buildStroke(pointsRef.current));
    pointsRef.current = [];
    setStroke('');
  }

  // Activating at once stops the enclosing scroll view from taking the touch.
  const pan = Gesture.Pan()
    .enabled(onStroke !== undefined)
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(extendStroke)
    .onUpdate(extendStroke)
    .onFinalize(endStroke);

  return (
    <View className="rounded-xl border border-outline bg-surface">
      <GestureDetector gesture={pan}>
        <View
          {...containerProps}
          accessible
          role="img"
          aria-label={
            pathData === '' ? 'Signature box, empty' : 'Signature box, signed'
          }>
          <Svg {...svgProps}>
            <Path
              d={pathData + stroke}
              fill="none"
              stroke={palette.foreground}
              strokeWidth={SIGNATURE_STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

/** A tap draws no line, so it adds no path data and cannot count as a signature. */
function buildStroke(points: readonly string[]): string {
  return points.length > 1 ? `M${points.join('L')}` : '';
}
