import {useQuery} from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {isImagePresent, useImageStorage} from '@/shared/files/imageStorage';
import {useServices} from '@/shared/services/services';
import {Notice} from './Notice';
import {HEADER_HEIGHT} from './ScreenHeader';

interface ViewedImage {
  /** A FileStore path. */
  filePath: string;
  title: string;
  /** Rendered on the `overlay` colour. */
  footer?: ReactNode;
}

interface StoredImageViewerProps {
  images: readonly ViewedImage[];
  initialIndex?: number;
  onClose(): void;
}

/** Shows stored images full screen, with zoom. Unmount it before opening a sheet or another screen. */
export function StoredImageViewer({
  images,
  initialIndex = 0,
  onClose,
}: StoredImageViewerProps): ReactElement {
  const {ImageViewer} = useServices();
  const {fileStore, fileSystem} = useImageStorage();
  const insets = useSafeAreaInsets();

  function renderHeader(index: number): ReactElement {
    const image = images[index];
    return (
      <View className="bg-overlay" style={{paddingTop: insets.top}}>
        <View
          className="flex-row items-center px-1"
          style={{minHeight: HEADER_HEIGHT}}>
          <IconButton
            icon={X}
            label="Close viewer"
            color="on-overlay"
            onPress={onClose}
          />
          <Text
            role="heading"
            variant="title"
            color="on-overlay"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="flex-1 px-1">
            {image?.title}
          </Text>
        </View>
        {image && <MissingImageNotice filePath={image.filePath} />}
      </View>
    );
  }

  function renderFooter(index: number): ReactElement {
    return (
      <View className="bg-overlay" style={{paddingBottom: insets.bottom}}>
        {images[index]?.footer}
      </View>
    );
  }

  return (
    <ImageViewer
      uris={images.map(({filePath}) =>
        fileSystem.getUri(fileStore.getAbsolutePath(filePath)),
      )}
      initialIndex={initialIndex}
      renderHeader={renderHeader}
      renderFooter={renderFooter}
      onClose={onClose}
    />
  );
}

function MissingImageNotice({filePath}: {filePath: string}): ReactNode {
  const storage = useImageStorage();
  const {data: isPresent = true} = useQuery({
    queryKey: ['isImagePresent', filePath],
    queryFn: () => isImagePresent(storage, filePath),
  });
  return isPresent ? null : (
    <View className="p-4">
      <Notice
        tone="warning"
        title="This picture is missing"
        message="Its file is no longer on this phone. A backup may still hold it."
      />
    </View>
  );
}
