import {EventEmitter, once} from 'node:events';
import {gzipSync} from 'node:zlib';
import {createLocationRecords} from '../../server/src/address/import/addressRecord';
import {replaceAddressData} from '../../server/src/address/import/replaceAddressData';
import {startTestServer, type TestServer} from '../support/testServer';
import {
  createPublisherFiles,
  createTarGzip,
  createZip,
  formatCodePoint,
  formatGeoNames,
  formatMotStations,
} from './support/addressFiles';
import {importFiles, searchAddresses} from './support/addressServer';

const PREVIOUS_FILES = {
  'sites.csv': 'Name,Town,Postcode\nPrevious Yard,York,YO1 8ZZ',
};
const PREVIOUS_SITE = 'Previous Yard, York, YO1 8ZZ';
const CODE_POINT = formatCodePoint(['LS1 4ZA']);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({environment: {CALLER_LIMIT_FACTOR: '1000'}});
});

beforeEach(() => importFiles(server, PREVIOUS_FILES));

const PACKAGINGS: [string, () => Buffer | Promise<Buffer>][] = [
  ['ls.csv.gz', () => gzipSync(CODE_POINT)],
  [
    'data.zip',
    () => createZip({'Doc/a.csv': 'PC,PQ', 'Data/ls.csv': CODE_POINT}),
  ],
  [
    'data.tar.gz',
    () => createTarGzip({'Doc/a.csv': 'PC,PQ', './Data/ls.csv': CODE_POINT}),
  ],
];

test.each(PACKAGINGS)('reads %s', async (name, createContent) => {
  await importFiles(server, {[name]: await createContent()});

  expect(await searchAddresses(server, 'LS1')).toEqual(['LS1 4ZA']);
});

test('reads an extracted download', async () => {
  await importFiles(server, {
    'Doc/a.csv': 'PC,PQ',
    'Data/CSV/ls.csv': CODE_POINT,
  });

  expect(await searchAddresses(server, 'LS1')).toEqual(['LS1 4ZA']);
});

test.each([
  ['a postcode list', 'postcode\nBT1 1ZZ\ninvalid', ['BT1 1ZZ']],
  [
    'complete GeoNames postcodes',
    formatGeoNames([['BT1 1ZZ', 'Belfast']]),
    ['Belfast, BT1 1ZZ'],
  ],
])('reads %s', async (_name, content, expected) => {
  await importFiles(server, {'table.csv': content});

  expect(await searchAddresses(server, 'BT1')).toEqual(expected);
});

test('skips terminated and Northern Irish rows of the ONS directory', async () => {
  const progress = await importFiles(server, {
    'onspd.csv': 'pcds,doterm\nLS1 4ZA,\nLS1 4ZB,199901\nBT1 1ZZ,',
  });

  expect(progress).toContain('3 rows, 2 skipped');
});

test('prefers a post town table to the towns that businesses give', async () => {
  await importFiles(server, {
    'districts.csv': 'district,post_town,non_geographic\nLS28,Pudsey,0',
    'mot.csv': formatMotStations(['ACME,,,,LEEDS,LS28 5ZZ']),
    'GB.txt': formatGeoNames([['LS1', 'Leeds']]),
  });

  expect(await searchAddresses(server, 'LS28 1XX')).toEqual([
    'Pudsey, LS28 1XX',
  ]);
});

test('does not take a county for a town', async () => {
  await importFiles(server, {
    'mot.csv': formatMotStations(['ACME,,,,WEST YORKSHIRE,LS28 5ZZ']),
    'GB.txt': formatGeoNames([['LS28', 'Pudsey']]),
  });

  expect(await searchAddresses(server, 'LS28 1XX')).toEqual([
    'Pudsey, LS28 1XX',
  ]);
});

test('keeps settlements apart that differ only by an article', async () => {
  await importFiles(server, {
    'GB.txt': formatGeoNames([
      ['NR25', 'Holt'],
      ['RG10', 'The Holt'],
    ]),
  });

  expect(await searchAddresses(server, 'NR25 1XX')).toEqual(['Holt, NR25 1XX']);
});

test('reports skipped rows and ignored files', async () => {
  const progress = await importFiles(server, {
    ...(await createPublisherFiles()),
    'sites.xlsx': '',
  });

  expect(progress).toContain('active-mot-stations.csv: 4 rows, 1 skipped');
  expect(progress).toContain('sites.xlsx: ignored');
});

test('reports the format of each file', async () => {
  expect(await importFiles(server, PREVIOUS_FILES)).toMatch(
    /sites\.csv: .* \(operator sites\)/,
  );
});

test('merges rows that several files repeat', async () => {
  const progress = await importFiles(server, {
    ...PREVIOUS_FILES,
    'copy.csv': PREVIOUS_FILES['sites.csv'],
    'a.csv': CODE_POINT,
    'b.csv': CODE_POINT,
  });

  expect(progress).toContain('Imported 1 postcode rows and 1 places');
});

test('replaces the previous data', async () => {
  await importFiles(server, {'ls.csv': CODE_POINT});

  expect(await searchAddresses(server, 'previous')).toEqual([]);
});

test('serves the previous data during an import', async () => {
  let suggestions: string[] = [];
  async function* generateRecords() {
    yield* createLocationRecords('postcode', {postcode: 'LS1 4ZA'});
    suggestions = await searchAddresses(server, 'previous');
  }

  await replaceAddressData(server.pool, generateRecords(), () => undefined);

  expect(suggestions).toEqual([PREVIOUS_SITE]);
});

test('serves searches while an import waits for a long reader', async () => {
  const reader = await server.pool.connect();
  await reader.query('BEGIN; SELECT FROM address.terms');
  const progress = new EventEmitter();
  const importResult = replaceAddressData(
    server.pool,
    createLocationRecords('postcode', {postcode: 'LS1 4ZA'}),
    message => message.startsWith('Waiting') && progress.emit('waiting'),
  );
  await once(progress, 'waiting');

  const suggestions = await searchAddresses(server, 'previous');
  reader.release(true);
  await importResult;

  expect(suggestions).toEqual([PREVIOUS_SITE]);
  expect(await searchAddresses(server, 'LS1')).toEqual(['LS1 4ZA']);
});

test('no search fails while concurrent imports replace the tables', async () => {
  let isImporting = true;
  const imports = Promise.all(
    [1, 2, 3].map(() => importFiles(server, PREVIOUS_FILES)),
  ).finally(() => {
    isImporting = false;
  });

  while (isImporting) {
    expect(await searchAddresses(server, 'YO1')).toEqual([PREVIOUS_SITE]);
  }
  await imports;
});

describe('a failed import names the cause and keeps the previous data', () => {
  test.each(PACKAGINGS)('for a truncated %s', async (name, createContent) => {
    const content = (await createContent()).subarray(0, -20);

    await expect(
      importFiles(server, {'a.csv': CODE_POINT, [name]: content}),
    ).rejects.toThrow(name);
    expect(await searchAddresses(server, 'previous')).toEqual([PREVIOUS_SITE]);
  });

  test.each([
    ['an empty directory', {}, 'contains no CSV file or archive'],
    ['an empty file', {'a.csv': ''}, 'a.csv: unrecognised format'],
    [
      'an error page',
      {'a.csv': '<html>Not found</html>'},
      'a.csv: unrecognised format',
    ],
    [
      'sites with an unknown name heading',
      {'a.csv': 'Venue,Street,Postcode\nHub,Dock Way,DN14 5ZZ'},
      'a.csv: unrecognised format',
    ],
    [
      'a header without rows',
      {'a.csv': 'Name,Postcode\n'},
      'a.csv: no valid rows',
    ],
    [
      'towns alone',
      {'a.csv': 'district,post_town\nLS1,Leeds'},
      'no postcodes or places',
    ],
  ])('for %s', async (_name, files, expected) => {
    await expect(importFiles(server, files)).rejects.toThrow(expected);
    expect(await searchAddresses(server, 'previous')).toEqual([PREVIOUS_SITE]);
  });
});
