import {createElement} from 'react';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {Services} from '@/shared/services/services';
import type {ConditionsStore} from '../../fakes/conditions';
import {createConditionServices} from '../../fakes/conditionServices';
import {createFakeBackgroundTask} from '../../fakes/fakeBackgroundTask';
import {webCryptography} from '../../fakes/webCryptography';
import {BrowserCameraView} from './BrowserCameraView';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {createBrowserFilePicker} from './browserFilePicker';
import {createBrowserFileSystem} from './browserFileSystem';
import {createBrowserImageProcessor} from './browserImageProcessor';
import {BrowserImageViewer} from './BrowserImageViewer';
import {createBrowserKeyValueStore} from './browserKeyValueStore';
import {createBrowserPdfPrinter} from './browserPdfPrinter';
import {createBrowserPdfRenderer} from './browserPdfRenderer';
import {createBrowserSqlDriver} from './browserSqlDriver';
import {createBrowserTextRecognizer} from './browserTextRecognizer';
import {downloadBlob, downloadFile} from './downloadFile';
import {createServerServices} from './serverServices';

/** Each `phoneName` has its own storage. */
export async function createBrowserServices(
  phoneName: string,
  conditions: ConditionsStore,
): Promise<Services> {
  const [sqlJs, fileSystem] = await Promise.all([
    initSqlJs({locateFile: () => sqlWasmUrl}),
    createBrowserFileSystem(phoneName, conditions),
  ]);

  return {
    ...createConditionServices(conditions),
    ...createServerServices(conditions),
    backgroundTask: createFakeBackgroundTask(),
    CameraView: props =>
      createElement(BrowserCameraView, {...props, fileSystem}),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    cryptography: webCryptography,
    DateTimePicker: BrowserDateTimePicker,
    filePicker: createBrowserFilePicker(fileSystem),
    fileSystem,
    imageProcessor: createBrowserImageProcessor(fileSystem),
    ImageViewer: BrowserImageViewer,
    keyValueStore: createBrowserKeyValueStore(`platebook-${phoneName}:`),
    pdfPrinter: createBrowserPdfPrinter(fileSystem),
    pdfRenderer: createBrowserPdfRenderer(fileSystem),
    secretStore: createBrowserKeyValueStore(`platebook-${phoneName}-secrets:`),
    shareSheet: {
      shareFile: async (path, mimeType) =>
        downloadFile(fileSystem, path, mimeType),
      shareText: async text => downloadBlob(new Blob([text]), 'message.txt'),
    },
    sqlDriver: createBrowserSqlDriver(sqlJs, phoneName, conditions),
    textRecognizer: createBrowserTextRecognizer(fileSystem),
  };
}
