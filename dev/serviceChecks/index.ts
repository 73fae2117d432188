import {billingChecks} from './billingChecks';
import {clipboardChecks} from './clipboardChecks';
import {fileSystemChecks} from './fileSystemChecks';
import {createKeyValueStoreChecks} from './keyValueStoreChecks';
import {runtimeChecks} from './runtimeChecks';
import type {ServiceChecks} from './serviceCheck';
import {sqlDriverChecks} from './sqlDriverChecks';

/** `npm test` runs these against the Node services, and dev/phone against the device adapters. */
const CHECKS_BY_SERVICE: Record<string, ServiceChecks> = {
  billing: billingChecks,
  clipboard: clipboardChecks,
  fileSystem: fileSystemChecks,
  keyValueStore: createKeyValueStoreChecks('keyValueStore'),
  runtime: runtimeChecks,
  secretStore: createKeyValueStoreChecks('secretStore'),
  sqlDriver: sqlDriverChecks,
};

export const SERVICE_CHECKS = Object.entries(CHECKS_BY_SERVICE).flatMap(
  ([serviceName, checks]) =>
    Object.entries(checks).map(([title, check]) => ({
      title: `${serviceName} ${title}`,
      check,
    })),
);
