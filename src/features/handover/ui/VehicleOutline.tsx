import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {G, Path, Text as SvgText} from 'react-native-svg';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import {PLATE_FONT_FAMILY} from '@/components/ui/theme/tokens';
import {
  type DamageLocation,
  listVisibleMarks,
} from '@/entities/handover/model/damage';
import {
  drawOutline,
  OUTLINE_FONT_SIZE,
} from '@/entities/handover/model/outline/drawOutline';
import {
  findNearestLocation,
  OUTLINE_SIZE,
} from '@/entities/handover/model/outline/outline';
import {formatCount} from '@/shared/lib/text';
import type {RecordProps} from '../model/useChangeHandover';
import {useViewBox} from '../model/useViewBox';

/** In points. Further than this, the touch is a scroll. */
const MAX_TAP_DISTANCE = 12;

interface VehicleOutlineProps extends RecordProps {
  /** Omitted when the outline is read-only. */
  onSelectLocation?(location: DamageLocation): void;
}

export function VehicleOutline({
  evidence: {handover},
  stop,
  onSelectLocation,
}: VehicleOutlineProps): ReactElement {
  const {palette} = useTheme();
  const {containerProps, svgProps, convertPoint} = useViewBox(OUTLINE_SIZE);
  const marks = listVisibleMarks(handover, stop);
  const {paths, texts} = drawOutline(handover.bodyType, marks, palette);
  const tap = Gesture.Tap()
    .enabled(onSelectLocation !== undefined)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(touch =>
      onSelectLocation?.(
        findNearestLocation(handover.bodyType, convertPoint(touch)),
      ),
    );

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        {...containerProps}
        accessible
        role="img"
        aria-label={`Outline of the ${handover.bodyType}, with ${formatCount(marks.length, 'mark')}`}>
        <Svg {...svgProps}>
          <G strokeLinecap="round" strokeLinejoin="round">
            {paths.map((path, index) => (
              <Path key={index} {...path} />
            ))}
          </G>
          {texts.map(({text, ...attributes}) => (
            <SvgText
              key={text}
              textAnchor="middle"
              fontFamily={PLATE_FONT_FAMILY}
              fontSize={OUTLINE_FONT_SIZE}
              {...attributes}>
              {text}
            </SvgText>
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}
