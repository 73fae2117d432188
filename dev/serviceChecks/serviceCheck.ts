import type {Services} from '@/shared/services/services';

/** Rejects if the service breaks its contract. `directory` is empty, and is removed afterwards. */
export type ServiceCheck = (
  services: Services,
  directory: string,
) => Promise<void>;

/** The checks of one service, by title. They run in Jest and on Hermes, so they use neither's API. */
export type ServiceChecks = Record<string, ServiceCheck>;

export interface TitledServiceCheck {
  title: string;
  check: ServiceCheck;
}

export async function runServiceCheck(
  check: ServiceCheck,
  services: Services,
): Promise<void> {
  const {fileSystem} = services;
  const directory = `${fileSystem.cacheDirectory}/service-check`;
  await fileSystem.removePath(directory);
  await fileSystem.createDirectory(directory);
  try {
    await check(services, directory);
  } finally {
    await fileSystem.removePath(directory);
  }
}

/** Compares the JSON of both values, so the order of keys matters. */
export function assertEqual(actual: unknown, expected: unknown): void {
  const actualJson = JSON.stringify(actual);
  const expectedJson = JSON.stringify(expected);
  if (actualJson !== expectedJson) {
    throw new Error(`Expected ${expectedJson}, received ${actualJson}`);
  }
}

export async function assertRejects(
  promise: Promise<unknown>,
  messagePattern: RegExp,
): Promise<void> {
  try {
    await promise;
  } catch (error) {
    if (messagePattern.test(String(error))) {
      return;
    }
    throw error;
  }
  throw new Error('Expected a rejection');
}
