import {useQuery} from '@tanstack/react-query';
import type {LucideIcon} from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {ensureThumbnail, useImageStorage} from '@/shared/files/imageStorage';

interface ThumbnailProps {
  /** A FileStore path. */
  filePath: string;
  /** Must give the thumbnail a size. */
  className: string;
}

/** A stored image, cropped to fill. The enclosing control provides the accessible name. */
export function Thumbnail({filePath, className}: ThumbnailProps): ReactElement {
  const storage = useImageStorage();
  const {data: thumbnailPath, isError} = useQuery({
    queryKey: ['thumbnail', filePath],
    queryFn: () => ensureThumbnail(storage, filePath),
  });

  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-lg bg-neutral-tint ${className}`}>
      {thumbnailPath ? (
        <Image
          source={{uri: storage.fileSystem.getUri(thumbnailPath)}}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {thumbnailPath === null && (
        <Placeholder icon={ImageOff} label="Missing" />
      )}
      {isError && <Placeholder icon={ImageIcon} label="No preview" />}
    </View>
  );
}

interface PlaceholderProps {
  icon: LucideIcon;
  label: string;
}

function Placeholder({icon, label}: PlaceholderProps): ReactElement {
  return (
    <>
      <Icon as={icon} color="muted" size={20} />
      <Text
        variant="tab"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </>
  );
}
