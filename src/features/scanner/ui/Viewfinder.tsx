import type {ReactElement, ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {ScanMode} from '@/entities/reading/model/readScan';
import {useServices} from '@/shared/services/services';
import {OverlayChip} from '@/shared/ui/camera/OverlayChip';
import type {Scanner} from '../model/useScanner';
import {Outlines} from './Outlines';

const MODE_LABELS: Record<ScanMode, string> = {
  document: 'Document',
  windscreen: 'Windscreen',
  receipt: 'Receipt',
};

interface ViewfinderProps {
  scanner: Scanner;
  modes: readonly ScanMode[];
  /** The live camera. */
  children: ReactNode;
}

/** The mode selector above the camera or the picked image. It extends under the panel's rounded corners. */
export function Viewfinder({
  scanner,
  modes,
  children,
}: ViewfinderProps): ReactElement {
  const {fileSystem} = useServices();
  const {imagePath, results} = scanner;
  const hasValues = Object.keys(results.reading).length > 0;

  return (
    <View className="-mb-6 flex-1">
      {modes.length > 1 && (
        <View
          role="radiogroup"
          aria-label="Scan mode"
          className="flex-row flex-wrap justify-center gap-x-1.5 pb-1">
          {modes.map(mode => (
            <OverlayChip
              key={mode}
              label={MODE_LABELS[mode]}
              isSelected={mode === scanner.mode}
              onPress={() => scanner.selectMode(mode)}
            />
          ))}
        </View>
      )}
      <View className="flex-1 overflow-hidden">
        {children}
        {imagePath !== null && (
          <View className="mb-6 flex-1">
            <Image
              source={{uri: fileSystem.getUri(imagePath)}}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
            <Outlines frame={results.lastFrame} resizeMode="contain" />
          </View>
        )}
        {(imagePath !== null || hasValues) && (
          <View className="absolute bottom-7 left-3">
            <OverlayChip
              label={imagePath === null ? 'Start again' : 'Use camera'}
              onPress={scanner.restartCamera}
            />
          </View>
        )}
      </View>
    </View>
  );
}
