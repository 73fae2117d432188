import {useRef} from 'react';
import type {ViewProps} from 'react-native';
import type {SvgProps} from 'react-native-svg';
import {clampPoint, type Point} from '@/entities/handover/model/geometry';
import type {ImageSize} from '@/shared/services/imageProcessor';

interface ViewBox {
  containerProps: ViewProps;
  svgProps: SvgProps;
  /** Converts a touch in the container to whole view box units. */
  convertPoint(touch: Point): Point;
}

/** For a touchable SVG that fills the width of its parent. */
export function useViewBox({width, height}: ImageSize): ViewBox {
  const scaleRef = useRef(1);
  return {
    containerProps: {
      // A gesture needs a native view, which Android would otherwise flatten away.
      collapsable: false,
      style: {width: '100%', aspectRatio: width / height},
      onLayout: ({nativeEvent: {layout}}) => {
        scaleRef.current = width / layout.width;
      },
    },
    svgProps: {
      width: '100%',
      height: '100%',
      viewBox: `0 0 ${width} ${height}`,
    },
    convertPoint: ({x, y}) =>
      clampPoint(
        {
          x: Math.round(x * scaleRef.current),
          y: Math.round(y * scaleRef.current),
        },
        [0, 0, width, height],
      ),
  };
}
