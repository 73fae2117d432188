import type {ComponentType} from 'react';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Backend} from './backend';
import type {BackgroundTask} from './backgroundTask';
import type {BackupApi} from './backupApi';
import type {Billing} from './billing';
import type {CameraViewProps} from './camera';
import type {Clipboard} from './clipboard';
import type {Clock} from './clock';
import type {Cryptography} from './cryptography';
import type {DateTimePickerProps} from './dateTimePicker';
import type {FilePicker} from './filePicker';
import type {FileSystem} from './fileSystem';
import type {ImageProcessor} from './imageProcessor';
import type {ImageViewerProps} from './imageViewer';
import type {KeyValueStore} from './keyValueStore';
import type {Network} from './network';
import type {PdfPrinter} from './pdfPrinter';
import type {PdfRenderer} from './pdfRenderer';
import type {Permissions} from './permissions';
import type {ShareSheet} from './shareSheet';
import type {SpeechRecognizer} from './speechRecognizer';
import type {SqlDriver} from './sqlDriver';
import type {TextRecognizer} from './textRecognizer';

/** Everything that the app needs from its platform. The entry point injects it. */
export interface Services {
  backend: Backend;
  backgroundTask: BackgroundTask;
  backupApi: BackupApi;
  billing: Billing;
  CameraView: ComponentType<CameraViewProps>;
  clipboard: Clipboard;
  clock: Clock;
  cryptography: Cryptography;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  imageProcessor: ImageProcessor;
  ImageViewer: ComponentType<ImageViewerProps>;
  keyValueStore: KeyValueStore;
  network: Network;
  pdfPrinter: PdfPrinter;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  secretStore: KeyValueStore;
  shareSheet: ShareSheet;
  speechRecognizer: SpeechRecognizer;
  sqlDriver: SqlDriver;
  textRecognizer: TextRecognizer;
}

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('Services');
