import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import type {FrameReading} from '../model/scanResults';

/** As fractions of the frame's width. */
const PADDING_FRACTION = 0.007;
const STROKE_FRACTION = 0.0035;

interface OutlinesProps {
  frame: FrameReading | null;
  /** How the image beneath fills the parent. */
  resizeMode: 'cover' | 'contain';
}

/** Outlines the best candidate of each field in `frame`. */
export function Outlines({
  frame,
  resizeMode,
}: OutlinesProps): ReactElement | null {
  const color = useTheme().palette['success-solid'];
  if (!frame) {
    return null;
  }
  const padding = frame.width * PADDING_FRACTION;
  const boxes = Object.values(frame.reading).flatMap(
    ([bestCandidate]) => bestCandidate?.box ?? [],
  );

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${frame.width} ${frame.height}`}
        preserveAspectRatio={
          resizeMode === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'
        }>
        {boxes.map(({x, y, width, height}, index) => (
          <Rect
            key={index}
            x={x - padding}
            y={y - padding}
            width={width + 2 * padding}
            height={height + 2 * padding}
            rx={padding}
            fill={color}
            fillOpacity={0.15}
            stroke={color}
            strokeWidth={frame.width * STROKE_FRACTION}
          />
        ))}
      </Svg>
    </View>
  );
}
