import ImageIcon from 'lucide-react-native/icons/image';
import {type ReactElement, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {IconButton} from '@/components/ui/IconButton';
import type {ScreenProps} from '@/shared/lib/navigation';
import {useCameraPermission} from '@/shared/lib/useCameraPermission';
import {CameraDenied} from '@/shared/ui/camera/CameraDenied';
import {TorchButton} from '@/shared/ui/camera/TorchButton';
import {Screen} from '@/shared/ui/Screen';
import {getScannerConfig} from '../model/scanTarget';
import {useAcceptReceipt} from '../model/useAcceptReceipt';
import {useScanner} from '../model/useScanner';
import {DocumentButtons} from './DocumentButtons';
import {FieldPanel} from './FieldPanel';
import {JobPanel} from './JobPanel';
import {LiveCamera} from './LiveCamera';
import {ReceiptPanel} from './ReceiptPanel';
import {VehicleMatchPanel} from './VehicleMatchPanel';
import {Viewfinder} from './Viewfinder';

export function ScannerScreen({route}: ScreenProps<'Scanner'>): ReactElement {
  const {target} = route.params;
  const {title, modes} = getScannerConfig(target);
  const scanner = useScanner(modes[0]);
  const permission = useCameraPermission();
  const acceptReceipt = useAcceptReceipt();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const cameraStatus =
    scanner.imagePath === null ? permission.status : 'unused';
  const isCameraOn =
    cameraStatus === 'granted' && scanner.failureMessage === null;

  useEffect(() => Keyboard.dismiss(), []);

  function renderPanel(): ReactElement {
    if (target.type === 'vehicleMatch') {
      return <VehicleMatchPanel scanner={scanner} vehicle={target.vehicle} />;
    }
    if (scanner.mode === 'receipt') {
      return (
        <ReceiptPanel
          scanner={scanner}
          jobId={target.type === 'receipt' ? target.jobId : undefined}
          acceptReceipt={acceptReceipt}
        />
      );
    }
    return target.type === 'field' ? (
      <FieldPanel scanner={scanner} field={target.field} />
    ) : (
      <JobPanel scanner={scanner} />
    );
  }

  return (
    <Screen
      title={title}
      dismissButton="close"
      isOverlay
      headerActions={
        <>
          {isCameraOn && (
            <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
          )}
          {(target.type === 'job' || target.type === 'receipt') && (
            <DocumentButtons scanner={scanner} />
          )}
          {cameraStatus !== 'denied' && (
            <IconButton
              icon={ImageIcon}
              label="Pick from library"
              color="on-overlay"
              onPress={scanner.pickImage}
            />
          )}
        </>
      }>
      {cameraStatus === 'denied' ? (
        <CameraDenied
          message="Allow the camera in Settings to scan, or pick a picture from your library. Pictures are read on this phone."
          onOpenSettings={permission.openSettings}
          onPickImage={scanner.pickImage}
        />
      ) : (
        <>
          <Viewfinder scanner={scanner} modes={modes}>
            {isCameraOn && (
              <LiveCamera
                scanner={scanner}
                isTorchOn={isTorchOn}
                // A new frame would replace the one that is being stored.
                isPaused={acceptReceipt.isRunning}
              />
            )}
          </Viewfinder>
          {renderPanel()}
        </>
      )}
    </Screen>
  );
}
