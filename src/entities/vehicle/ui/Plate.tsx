import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect, Text as SvgText} from 'react-native-svg';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import {PLATE_FONT_FAMILY} from '@/components/ui/theme/tokens';
import {getPlateLayout} from '../model/plateLayout';
import type {Vehicle} from '../model/vehicle';

const HEIGHTS = {small: 28, medium: 36, large: 46};

interface PlateProps {
  vehicle: Pick<Vehicle, 'reg' | 'vin'>;
  size?: keyof typeof HEIGHTS;
}

/** A yellow UK plate. An unregistered vehicle gets a grey one with the end of its VIN. */
export function Plate({vehicle, size = 'medium'}: PlateProps): ReactElement {
  const {palette, textScale} = useTheme();
  const {text, viewBox, colors} = getPlateLayout(vehicle);
  const height = HEIGHTS[size] * textScale;

  return (
    <View
      accessible
      role="img"
      aria-label={text}
      className="max-w-full"
      style={{width: (height * viewBox.width) / viewBox.height}}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}>
        <Rect
          x={0.75}
          y={0.75}
          width={viewBox.width - 1.5}
          height={viewBox.height - 1.5}
          rx={5}
          fill={palette[colors.fill]}
          stroke={palette[colors.stroke]}
          strokeWidth={1.2}
        />
        <SvgText
          x={viewBox.width / 2}
          y={30}
          textAnchor="middle"
          fontFamily={PLATE_FONT_FAMILY}
          fontSize={28}
          letterSpacing={1}
          fill={palette[colors.text]}>
          {text}
        </SvgText>
      </Svg>
    </View>
  );
}
