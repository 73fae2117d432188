import AsyncStorage from '@react-native-async-storage/async-storage';
import {createHttpBackend} from '@/shared/api/httpBackend';
import {createHttpBackupApi} from '@/shared/api/httpBackupApi';
import {createHttpClient} from '@/shared/api/httpClient';
import type {Services} from '@/shared/services/services';
import {createDeviceBackgroundTask} from './deviceBackgroundTask';
import {deviceBilling} from './deviceBilling';
import {DeviceCameraView} from './DeviceCameraView';
import {deviceClipboard} from './deviceClipboard';
import {deviceCryptography} from './deviceCryptography';
import {DeviceDateTimePicker} from './DeviceDateTimePicker';
import {deviceFilePicker} from './deviceFilePicker';
import {deviceFileSystem} from './deviceFileSystem';
import {deviceImageProcessor} from './deviceImageProcessor';
import {DeviceImageViewer} from './DeviceImageViewer';
import {createDeviceNetwork} from './deviceNetwork';
import {devicePdfPrinter} from './devicePdfPrinter';
import {devicePdfRenderer} from './devicePdfRenderer';
import {devicePermissions} from './devicePermissions';
import {deviceSecretStore} from './deviceSecretStore';
import {deviceShareSheet} from './deviceShareSheet';
import {deviceSpeechRecognizer} from './deviceSpeechRecognizer';
import {deviceSqlDriver} from './deviceSqlDriver';
import {deviceTextRecognizer} from './deviceTextRecognizer';

/**
 * Every adapter module is evaluated at launch. Metro's inline requires defer a library until its
 * first use only if the adapter imports it by name and does not use it at module level.
 */
export function createDeviceServices(serverUrl: string | undefined): Services {
  const network = createDeviceNetwork();
  const httpClient = createHttpClient(serverUrl, network);

  return {
    backend: createHttpBackend(httpClient),
    backgroundTask: createDeviceBackgroundTask(),
    backupApi: createHttpBackupApi(httpClient),
    billing: deviceBilling,
    CameraView: DeviceCameraView,
    clipboard: deviceClipboard,
    clock: {now: Date.now},
    cryptography: deviceCryptography,
    DateTimePicker: DeviceDateTimePicker,
    filePicker: deviceFilePicker,
    fileSystem: deviceFileSystem,
    imageProcessor: deviceImageProcessor,
    ImageViewer: DeviceImageViewer,
    keyValueStore: AsyncStorage,
    network,
    pdfPrinter: devicePdfPrinter,
    pdfRenderer: devicePdfRenderer,
    permissions: devicePermissions,
    secretStore: deviceSecretStore,
    shareSheet: deviceShareSheet,
    speechRecognizer: deviceSpeechRecognizer,
    sqlDriver: deviceSqlDriver,
    textRecognizer: deviceTextRecognizer,
  };
}
