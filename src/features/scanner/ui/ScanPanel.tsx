import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Spinner} from '@/components/ui/Spinner';
import {Text} from '@/components/ui/Text';
import {MAX_PINNED_TEXT_SCALE} from '@/components/ui/theme/tokens';
import {useScaledSize} from '@/components/ui/theme/useScaledSize';
import type {ScanMode} from '@/entities/reading/model/readScan';
import {ActionBar} from '@/shared/ui/ActionBar';
import {LiveRegion} from '@/shared/ui/LiveRegion';
import {Notice} from '@/shared/ui/Notice';
import type {Scanner} from '../model/useScanner';

const AIMING_PROMPTS: Record<ScanMode, string> = {
  document: 'Point at a job sheet or V5C',
  windscreen: 'Point at the plate or the VIN',
  receipt: 'Point at the receipt',
};

interface ScanPanelProps {
  scanner: Scanner;
  /** Undefined while there is no result, when the panel says what the scanner is waiting for. */
  title: string | undefined;
  accessory?: ReactNode;
  /** At the standard text size. It is fixed, so that nothing moves as results arrive. */
  bodyHeight: number;
  footer: ReactNode;
  children: ReactNode;
}

/** The sheet below the viewfinder. */
export function ScanPanel({
  scanner,
  title,
  accessory,
  bodyHeight,
  footer,
  children,
}: ScanPanelProps): ReactElement {
  const height = useScaledSize(bodyHeight);
  const status = title ? {title, isBusy: false} : describeStatus(scanner);

  return (
    <View className="max-h-[58%] rounded-t-3xl bg-surface pt-1">
      <View className="min-h-12 flex-row items-center gap-2 px-4">
        <LiveRegion message={status.title} className="flex-1">
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}>
            {status.title}
          </Text>
        </LiveRegion>
        {status.isBusy ? <Spinner /> : accessory}
      </View>
      <ScrollView style={{height}} contentContainerClassName="gap-2 px-4">
        {scanner.failureMessage !== null && (
          <Notice
            tone="danger"
            message={scanner.failureMessage}
            action={
              scanner.imagePath === null
                ? {label: 'Try again', onPress: scanner.restartCamera}
                : {label: 'Pick another', onPress: scanner.pickImage}
            }
          />
        )}
        {children}
      </ScrollView>
      <ActionBar>{footer}</ActionBar>
    </View>
  );
}

function describeStatus({
  mode,
  imagePath,
  isSettled,
  failureMessage,
}: Scanner): {
  title: string;
  isBusy: boolean;
} {
  if (failureMessage !== null) {
    return {title: 'Scanning stopped', isBusy: false};
  }
  if (imagePath === null) {
    return {title: AIMING_PROMPTS[mode], isBusy: true};
  }
  return isSettled
    ? {title: 'Try another picture', isBusy: false}
    : {title: 'Reading the picture', isBusy: true};
}
