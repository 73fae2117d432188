import {formatPostalAddress} from '@/entities/address/model/address';
import {readRecords} from '../../../server/src/address/import/readRecords';
import {replaceAddressData} from '../../../server/src/address/import/replaceAddressData';
import type {TestServer} from '../../support/testServer';
import {type Files, writeFiles} from './addressFiles';

/** Imports a directory of `files`, and resolves to the progress messages. */
export async function importFiles({pool}: TestServer, files: Files) {
  const messages: string[] = [];
  const reportProgress = (message: string) => messages.push(message);
  await replaceAddressData(
    pool,
    readRecords([writeFiles(files)], reportProgress),
    reportProgress,
  );
  return messages.join('\n');
}

/** Resolves to each suggestion on one line. */
export async function searchAddresses(
  {app}: TestServer,
  query: string,
): Promise<string[]> {
  const response = await app.inject({url: '/address', query: {q: query}});
  expect(response.statusCode).toBe(200);
  return response.json().map(formatPostalAddress);
}
