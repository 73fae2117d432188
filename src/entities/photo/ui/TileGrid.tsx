import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

interface TileGridProps {
  columnCount: number;
  children: ReactNode;
}

export function TileGrid({columnCount, children}: TileGridProps): ReactElement {
  // Rounded down, because Yoga wraps a row whose percentages round up past 100.
  const widthPercent = Math.floor(9999 / columnCount) / 100;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, child =>
        child ? (
          <View className="p-1" style={{width: `${widthPercent}%`}}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
