import type {ReactElement} from 'react';
import ImageViewing from 'react-native-image-viewing';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import type {ImageViewerProps} from '@/shared/services/imageViewer';

export function DeviceImageViewer({
  uris,
  initialIndex,
  renderHeader,
  renderFooter,
  onClose,
}: ImageViewerProps): ReactElement {
  const {palette} = useTheme();
  return (
    <ImageViewing
      visible
      images={uris.map(uri => ({uri}))}
      imageIndex={initialIndex}
      backgroundColor={palette.overlay}
      HeaderComponent={({imageIndex}) => renderHeader(imageIndex)}
      FooterComponent={({imageIndex}) => renderFooter(imageIndex)}
      onRequestClose={onClose}
    />
  );
}
