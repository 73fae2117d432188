// Invented rows in the publishers' layouts.
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {gzipSync} from 'node:zlib';
import {pack} from 'tar-stream';
import {ZipFile} from 'yazl';

export type Files = Record<string, string | Buffer>;

const BYTE_ORDER_MARK = '\uFEFF';
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'platebook-addresses-'));

afterAll(() => rmSync(rootDirectory, {recursive: true}));

/** Returns the path of a new directory that holds `files`. */
export function writeFiles(files: Files): string {
  const directory = mkdtempSync(path.join(rootDirectory, 'source-'));
  for (const [name, content] of Object.entries(files)) {
    const filePath = path.join(directory, name);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, content);
  }
  return directory;
}

export function createZip(files: Files): Promise<Buffer> {
  const archive = new ZipFile();
  for (const [name, content] of Object.entries(files)) {
    archive.addBuffer(Buffer.from(content), name);
  }
  archive.end();
  return buffer(archive.outputStream);
}

export async function createTarGzip(files: Files): Promise<Buffer> {
  const archive = pack();
  for (const [name, content] of Object.entries(files)) {
    archive.entry({name}, content);
  }
  archive.finalize();
  return gzipSync(await buffer(archive));
}

export function formatCodePoint(postcodes: string[]): string {
  return postcodes
    .map(postcode => `"${postcode}",10,1,1,"E1","","E2","","E3","E4"\r\n`)
    .join('');
}

export function formatGeoNames(rows: [code: string, place: string][]): string {
  return rows
    .map(
      ([code, place]) =>
        `GB\t${code}\t${place}\tEngland\tENG\t\t\t\t\t51\t0\t4\n`,
    )
    .join('');
}

interface OpenName {
  type: string;
  name: string;
  name2?: string;
  district?: string;
  place?: string;
}

function formatOpenNames(rows: OpenName[]): string {
  const lines = rows.map(
    ({type, name, name2 = '', district = '', place = ''}) =>
      `id,http://example.test/id,${name},,${name2},,${type},1,1,1,1,,,,,${district},,${place}${','.repeat(15)}`,
  );
  return BYTE_ORDER_MARK + lines.join('\r\n');
}

/** Each row is "name,address1,address2,address3,town,postcode". */
export function formatMotStations(rows: string[]): string {
  return [
    `${BYTE_ORDER_MARK}Site_Number,Trading_Name,Address1,Address2,Address3,Town,Postcode,Phone,Class_1,Class_2,Class_3,Class_4,Class_5,Class_7`,
    ...rows.map(row => `V1,${row},,N,N,N,Y,N,N`),
  ].join('\r\n');
}

/** The four publishers' downloads. */
export async function createPublisherFiles(): Promise<Files> {
  const road = 'transportNetwork,Named Road';
  return {
    'codepo_gb.zip': await createZip({
      'Data/CSV/b.csv': formatCodePoint(['B2 9ZZ']),
      'Data/CSV/ls.csv': formatCodePoint([
        'LS1 4ZA',
        'LS1 4ZB',
        'LS1 5ZZ',
        'LS126ZZ',
      ]),
      'Doc/Code-Point_Open_Column_Headers.csv': 'PC,PQ\nPostcode,Quality',
    }),
    'opname_csv_gb.zip': await createZip({
      'Data/SE22.csv': formatOpenNames([
        {type: road, name: 'Tanner Road', district: 'LS1', place: 'Leeds'},
        {
          type: road,
          name: 'Tanner Road North',
          district: 'LS1',
          place: 'Leeds',
        },
        {type: road, name: 'Tanner Road', district: 'YO1', place: 'York'},
        {
          type: road,
          name: "St Wilfrid's Close",
          district: 'LS12',
          place: 'Armley',
        },
        {
          type: road,
          name: 'Lôn Ffug',
          name2: 'Mock Lane',
          district: 'LL59',
          place: 'Porthaethwy / Menai Bridge',
        },
        {type: 'other,Postcode', name: 'LS12 6ZZ', place: 'Armley'},
        {type: 'populatedPlace,Village', name: 'Nether Oxby', district: 'LS12'},
        {
          type: 'landcover,Woodland Or Forest',
          name: 'Tanner Wood',
          district: 'LS1',
        },
      ]),
      'readme.txt': 'About this product',
    }),
    'GB.zip': await createZip({
      'GB.txt': formatGeoNames([
        ['LS1', 'Leeds'],
        ['LS12', 'Armley'],
        ['B2', 'Birmingham'],
        ['BT1', 'Belfast'],
      ]),
      'readme.txt': 'About this product',
    }),
    'active-mot-stations.csv': formatMotStations([
      'J & K AUTOS LTD,UNIT 2,TANNER ROAD,,LEEDS,LS1 4ZA',
      'QUILLFORD MOT CENTRE,9 FORGE WAY,LEEDS,,WEST YORKSHIRE,LS1 5ZZ',
      '247 TYRES,1 GORSE LANE,,ARMLEY,LEEDS,LS12 6ZZ',
      'NO POSTCODE GARAGE,1 GORSE LANE,,,LEEDS,',
    ]),
  };
}
