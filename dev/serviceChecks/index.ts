import {billingChecks} from './billingChecks';
import {clipboardChecks} from './clipboardChecks';
import {cryptographyChecks} from './cryptographyChecks';
import {fileSystemChecks} from './fileSystemChecks';
import {imageProcessorChecks, textRecognizerChecks} from './imageChecks';
import {createKeyValueStoreChecks} from './keyValueStoreChecks';
import {pdfEngineChecks} from './pdfEngineChecks';
import {pdfPrinterChecks} from './pdfPrinterChecks';
import {pdfRendererChecks} from './pdfRendererChecks';
import {runtimeChecks} from './runtimeChecks';
import type {ServiceChecks, TitledServiceCheck} from './serviceCheck';
import {speechRecognizerChecks} from './speechRecognizerChecks';
import {sqlDriverChecks} from './sqlDriverChecks';

/** `npm test` runs these against the Node services, and dev/phone against the device adapters. */
const CHECKS_BY_SERVICE: Record<string, ServiceChecks> = {
  billing: billingChecks,
  clipboard: clipboardChecks,
  cryptography: cryptographyChecks,
  fileSystem: fileSystemChecks,
  imageProcessor: imageProcessorChecks,
  keyValueStore: createKeyValueStoreChecks('keyValueStore'),
  pdfPrinter: {...pdfPrinterChecks, ...pdfEngineChecks},
  pdfRenderer: pdfRendererChecks,
  runtime: runtimeChecks,
  secretStore: createKeyValueStoreChecks('secretStore'),
  speechRecognizer: speechRecognizerChecks,
  sqlDriver: sqlDriverChecks,
  textRecognizer: textRecognizerChecks,
};

export const SERVICE_CHECKS: TitledServiceCheck[] = Object.entries(
  CHECKS_BY_SERVICE,
).flatMap(([serviceName, checks]) =>
  Object.entries(checks).map(([title, check]) => ({
    title: `${serviceName} ${title}`,
    check,
  })),
);
