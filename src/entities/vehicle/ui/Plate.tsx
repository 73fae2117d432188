import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect, Text as SvgText} from 'react-native-svg';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import {PLATE_FONT_FAMILY} from '@/components/ui/theme/tokens';
import {formatRegistration} from '@contract/registration';
import type {Vehicle} from '../model/vehicle';

const HEIGHTS = {small: 28, medium: 36, large: 46};
const VISIBLE_VIN_LENGTH = 7;

/** In view box units. */
const VIEW_BOX_HEIGHT = 40;
const CHARACTER_WIDTH = 15;
const HORIZONTAL_PADDING = 12;

interface PlateProps {
  vehicle: Pick<Vehicle, 'reg' | 'vin'>;
  size?: keyof typeof HEIGHTS;
}

/** A yellow UK plate. An unregistered vehicle gets a grey one with the end of its VIN. */
export function Plate({
  vehicle: {reg, vin},
  size = 'medium',
}: PlateProps): ReactElement {
  const {palette, textScale} = useTheme();
  const text = reg
    ? formatRegistration(reg)
    : `VIN ${vin.slice(-VISIBLE_VIN_LENGTH)}`;
  const viewBoxWidth = text.length * CHARACTER_WIDTH + 2 * HORIZONTAL_PADDING;
  const height = HEIGHTS[size] * textScale;

  return (
    <View accessible role="img" aria-label={text}>
      <Svg
        width={(height * viewBoxWidth) / VIEW_BOX_HEIGHT}
        height={height}
        viewBox={`0 0 ${viewBoxWidth} ${VIEW_BOX_HEIGHT}`}>
        <Rect
          x={0.75}
          y={0.75}
          width={viewBoxWidth - 1.5}
          height={VIEW_BOX_HEIGHT - 1.5}
          rx={5}
          fill={reg ? palette.plate : palette['neutral-tint']}
          stroke={reg ? palette['on-plate'] : palette.outline}
          strokeWidth={1.2}
        />
        <SvgText
          x={viewBoxWidth / 2}
          y={30}
          textAnchor="middle"
          fontFamily={PLATE_FONT_FAMILY}
          fontSize={28}
          letterSpacing={1}
          fill={reg ? palette['on-plate'] : palette.foreground}>
          {text}
        </SvgText>
      </Svg>
    </View>
  );
}
