import type {SqlJsStatic} from 'sql.js';
import type {KeyValueStore} from '@/shared/services/keyValueStore';
import type {Services} from '@/shared/services/services';
import {createMemoryBackend} from '../../test/fakes/memoryBackend';
import {createMemoryBackupApi} from '../../test/fakes/memoryBackupApi';
import {
  type Conditions,
  type ConditionsStore,
  createConditionsStore,
} from '../fakes/conditions';
import {createConditionServices} from '../fakes/conditionServices';
import {createFakeBackgroundTask} from '../fakes/fakeBackgroundTask';
import {webCryptography} from '../fakes/webCryptography';
import {createNodeFileSystem} from './nodeFileSystem';
import {createNodeImageProcessor} from './nodeImageProcessor';
import {createNodePdfPrinter} from './nodePdfPrinter';
import {createNodePdfRenderer} from './nodePdfRenderer';
import {createNodeSqlDriver, type NodeSqlDriver} from './nodeSqlDriver';
import {nodeTextRecognizer} from './nodeTextRecognizer';

export interface NodeDeviceOptions {
  rootDirectory: string;
  conditions?: Partial<Conditions>;
  loadSqlJs?: () => Promise<SqlJsStatic>;
}

/** A simulated phone for Jest tests and benchmarks. */
export interface NodeDevice {
  conditions: ConditionsStore;
  services: Services & {sqlDriver: NodeSqlDriver};
}

/** Services that need a user behave as if that user cancelled. A test overrides those it exercises. */
export function createNodeDevice(options: NodeDeviceOptions): NodeDevice {
  const conditions = createConditionsStore(options.conditions);
  const fileSystem = createNodeFileSystem(options.rootDirectory, conditions);
  let clipboardText = '';

  return {
    conditions,
    services: {
      ...createConditionServices(conditions),
      backend: createMemoryBackend(conditions),
      backgroundTask: createFakeBackgroundTask(),
      backupApi: createMemoryBackupApi(conditions),
      CameraView: () => null,
      clipboard: {
        readText: async () => clipboardText,
        async writeText(text) {
          clipboardText = text;
        },
      },
      cryptography: webCryptography,
      DateTimePicker: () => null,
      filePicker: {
        pickImages: async () => [],
        pickDocument: async () => null,
        saveDocument: async () => false,
      },
      fileSystem,
      imageProcessor: createNodeImageProcessor(fileSystem),
      ImageViewer: () => null,
      keyValueStore: createMemoryKeyValueStore(),
      pdfPrinter: createNodePdfPrinter(fileSystem),
      pdfRenderer: createNodePdfRenderer(fileSystem),
      secretStore: createMemoryKeyValueStore(),
      shareSheet: {
        shareFile: async () => undefined,
        shareText: async () => undefined,
      },
      sqlDriver: createNodeSqlDriver(conditions, options.loadSqlJs),
      textRecognizer: nodeTextRecognizer,
    },
  };
}

function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
