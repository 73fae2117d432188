import {encode} from 'iconv-lite';
import {readRecords} from '../../server/src/address/import/readRecords';
import {writeFiles} from './support/addressFiles';

const CSV =
  'Name,Address,Town,Postcode\nRené’s Yard,1 Dock Way,Goole,DN14 5ZZ\n';
const EXPECTED_RECORD = {
  kind: 'operatorSite',
  name: 'René’s Yard',
  lines: ['1 Dock Way'],
  locality: 'Goole',
  postcode: 'DN14 5ZZ',
};

async function readSites(content: string | Buffer) {
  const directory = writeFiles({'sites.csv': content});
  const records = [];
  for await (const record of readRecords([directory], () => undefined)) {
    records.push(record);
  }
  return records;
}

test.each([
  ['UTF-8', CSV],
  ['UTF-8 with a byte order mark', `\uFEFF${CSV}`],
  ['Windows-1252', encode(CSV, 'windows-1252')],
  ['UTF-16 with tabs', encode(CSV.replaceAll(',', '\t'), 'utf-16')],
  ['CRLF line endings', CSV.replaceAll('\n', '\r\n')],
  ['CR line endings', CSV.replaceAll('\n', '\r')],
  ['semicolons after a sep line', `sep=;\n${CSV.replaceAll(',', ';')}`],
  ['title rows and empty rows', `Our sites,,,\n\n${CSV},,,\n\n`],
  ['padded cells', CSV.replaceAll(',', ' , ')],
  ['a compact lower-case postcode', CSV.replace('DN14 5ZZ', 'dn145zz')],
  [
    'other headings in another order',
    'POST CODE,Phone,Town/City,Site name,Address line 1\nDN14 5ZZ,0,Goole,René’s Yard,1 Dock Way',
  ],
])('reads %s', async (_name, content) => {
  expect(await readSites(content)).toMatchObject([EXPECTED_RECORD]);
});

test('splits an address cell at commas and line breaks', async () => {
  const records = await readSites(
    CSV.replace('1 Dock Way', '"Gate ""B"", Unit 1\r\nDock Way"'),
  );

  expect(records).toMatchObject([{lines: ['Gate "B"', 'Unit 1', 'Dock Way']}]);
});

test.each([
  [
    'an incomplete postcode',
    'Yard,,,DN14',
    'row 3: postcode "DN14" is not a complete UK postcode',
  ],
  [
    'an unquoted comma',
    'Yard,Unit 1,Dock Way,Goole,DN14 5ZZ',
    'row 3: postcode "Goole"',
  ],
  ['an empty name', ',,,DN14 5ZZ', 'row 3: name is empty'],
  [
    'an oversized cell',
    `${'a'.repeat(201)},,,DN14 5ZZ`,
    'row 3: name exceeds 200 characters',
  ],
  ['a corrupt character', 'Ren\uFFFD,,,DN14 5ZZ', 'Save the file as CSV UTF-8'],
  ['an unclosed quote', '"Yard,,,DN14 5ZZ', 'Quote Not Closed'],
])('rejects %s', async (_name, row, expected) => {
  await expect(readSites(CSV + row)).rejects.toThrow(expected);
});
