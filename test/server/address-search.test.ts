import fc from 'fast-check';
import {isValidAddressQuery} from '@contract/address';
import {startTestServer, type TestServer} from '../support/testServer';
import {
  createPublisherFiles,
  formatCodePoint,
  formatGeoNames,
} from './support/addressFiles';
import {importFiles, searchAddresses} from './support/addressServer';

const AUCTION =
  'British Car Auctions, Blackmoor Airfield, Oxley, Camberley, GU17 9ZZ';
const GARAGE = 'J & K Autos Ltd, Unit 2, Tanner Road, Leeds, LS1 4ZA';
const MOT_CENTRE = 'Quillford MOT Centre, 9 Forge Way, Leeds, LS1 5ZZ';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await importFiles(server, {
    ...(await createPublisherFiles()),
    'm.csv': formatCodePoint([...'ABDEFGHJLN'].map(letter => `M1 1Z${letter}`)),
    'sectors.csv': 'sector,post_town\nGU17 9,Camberley\nGU17 0,Farnborough',
    'streets.csv': 'postcode,street\nLS1 4ZB,Tanner Road\nYO1 9ZZ,The Butts',
    'localities.txt': formatGeoNames([
      ['YO8', 'Wexby upon Avon'],
      ['YO7', 'Butts'],
    ]),
    'motor-sites.csv': [
      'fhrs_id,kind,name,address1,address2,address3,address4,postcode',
      '1,auction,Spoon Catering At British Car Auctions,British Car Auctions,Blackmoor Airfield,Oxley,,GU17 9ZZ',
    ].join('\n'),
    'sites.csv':
      'Name,Address,Town,Postcode,Aliases\nNorthern Vehicle Hub,Dock Way,Goole,DN14 5ZZ,NVH',
  });
});

async function getBestSuggestion(query: string) {
  return (await searchAddresses(server, query))[0];
}

test('responds with the four address fields', async () => {
  const response = await server.app.inject('/address?q=quillford');

  expect(response.json()).toEqual([
    {
      line1: 'Quillford MOT Centre',
      line2: '9 Forge Way',
      town: 'Leeds',
      postcode: 'LS1 5ZZ',
    },
  ]);
});

test.each([
  ['ls1', 'Leeds, LS1 4ZA'],
  ['LS1 5', 'Leeds, LS1 5ZZ'],
  ['ls1-5', 'Leeds, LS1 5ZZ'],
  ['ls 1 5 z', 'Leeds, LS1 5ZZ'],
  ['ls 12', 'Armley, Leeds, LS12 6ZZ'],
  ['ls15z', 'Leeds, LS1 5ZZ'],
  ['ls12', 'Armley, Leeds, LS12 6ZZ'],
  ['b29', 'Birmingham, B2 9ZZ'],
  ['ls14zb', 'Tanner Road, Leeds, LS1 4ZB'],
  ['gu17', AUCTION],
])('completes the postcode "%s"', async (query, expected) => {
  expect(await getBestSuggestion(query)).toBe(expected);
});

test('lists the businesses in a complete postcode', async () => {
  expect(await searchAddresses(server, 'LS1 4ZA')).toEqual([
    'Leeds, LS1 4ZA',
    GARAGE,
  ]);
});

test.each([
  ['sector', 'GU17 0XX', 'Farnborough'],
  ['district', 'BT1 1XX', 'Belfast'],
  ['area', 'LS97 1XX', 'Leeds'],
])(
  'takes the town of an unlisted postcode from its %s',
  async (_level, postcode, town) => {
    expect(await searchAddresses(server, postcode)).toEqual([
      `${town}, ${postcode}`,
    ]);
  },
);

test.each([
  ['quillford mot leeds', MOT_CENTRE],
  ['leeds quill', MOT_CENTRE],
  ['j and k autos limited', GARAGE],
  ['jk autos', GARAGE],
  ['247 tyres', '247 Tyres, 1 Gorse Lane, Armley, Leeds, LS12 6ZZ'],
  ['Quillford MOT, LS1 5ZZ', MOT_CENTRE],
])('finds the business "%s"', async (query, expected) => {
  expect(await getBestSuggestion(query)).toBe(expected);
});

test.each([
  ['tanner rd york', 'Tanner Road, York'],
  ['tanner road yo1 7', 'Tanner Road, York'],
  ['saint wilfrid’s cl, leeds', "St Wilfrid's Close, Armley, Leeds"],
  ['lon ffug porthaethwy', 'Lôn Ffug, Menai Bridge'],
  ['mock lane menai', 'Mock Lane, Menai Bridge'],
  ['tanner road yo17z', 'Tanner Road, York'],
  ['Tanner Road, York, North Yorkshire, England, UK', 'Tanner Road, York'],
  ['taner road york yorks', 'Tanner Road, York'],
  ['wexby on avon', 'Wexby upon Avon'],
  ['nether ox', 'Nether Oxby, Leeds'],
  ['leeds', 'Leeds'],
])('finds the street or locality "%s"', async (query, expected) => {
  expect(await getBestSuggestion(query)).toBe(expected);
});

test('ranks a street above longer names, its postcodes and its businesses', async () => {
  expect(await searchAddresses(server, 'tanner road leeds')).toEqual([
    'Tanner Road, Leeds',
    'Tanner Road North, Leeds',
    'Tanner Road, Leeds, LS1 4ZB',
    GARAGE,
  ]);
});

test.each([
  ['bca black', AUCTION],
  ['bca blackmoore', AUCTION],
  ['nvh', 'Northern Vehicle Hub, Dock Way, Goole, DN14 5ZZ'],
])('knows the short name in "%s"', async (query, expected) => {
  expect(await getBestSuggestion(query)).toBe(expected);
});

test.each([
  ['a missing letter', 'quilford leeds'],
  ['an extra letter', 'quillford leedss'],
  ['a wrong first letter', 'wuillford leeds'],
  ['transposed letters', 'quillford mto'],
  ['a typo in an incomplete word', 'leeds qiull'],
  ['a typo in a stop word', 'quillford limted leeds'],
  ['a missing space', 'quillfordmot'],
  ['an extra space', 'quill ford leeds'],
])('corrects %s', async (_name, query) => {
  expect(await getBestSuggestion(query)).toBe(MOT_CENTRE);
});

test.each([
  ['12 tanner road york', '12 Tanner Road, York'],
  ['12a, taner road york', '12a Tanner Road, York'],
  ['12-14 tanner road york', '12-14 Tanner Road, York'],
  ['unit 7 tanner road york', 'Unit 7, Tanner Road, York'],
  ['unit 7, 12 tanner road york', 'Unit 7, 12 Tanner Road, York'],
  ['unit b tanner road york', 'Unit B, Tanner Road, York'],
  ['apartment 3, 12 tanner road york', 'Apartment 3, 12 Tanner Road, York'],
  ['no. 12 tanner road york', '12 Tanner Road, York'],
  ['12 the butts', '12 The Butts, York'],
  ['ls1 4zb, 12', '12 Tanner Road, Leeds, LS1 4ZB'],
  ['2 tanner road leeds', '2 Tanner Road, Leeds'],
  ['12 ls1 4zb', '12 Tanner Road, Leeds, LS1 4ZB'],
  ['12 tanner rd ls14zb', '12 Tanner Road, Leeds, LS1 4ZB'],
  ['12 unlisted street leeds LS1 4ZB', '12 Unlisted Street, Leeds, LS1 4ZB'],
])('keeps the house number in "%s"', async (query, expected) => {
  expect(await getBestSuggestion(query)).toBe(expected);
});

test.each([
  ['LSI 5ZZ', 'Leeds, LS1 5ZZ'],
  ['Y01 OXX', 'York, YO1 0XX'],
  ['12 Mill Lane gu17oxx', '12 Mill Lane, Farnborough, GU17 0XX'],
])(
  'corrects the homoglyphs in the postcode of "%s"',
  async (query, expected) => {
    expect(await getBestSuggestion(query)).toBe(expected);
  },
);

test.each([
  '12 Mill Lane, Leeds, West Yorkshire, LS1 4ZB',
  '12 Mill Lane, West Yorkshire LS1 4ZB, United Kingdom',
  '12 MILL LANE LEEDS LS1 4ZB UK',
  '12 Mill Lane\nLeeds\nLS1 4ZB\nEngland',
])('drops the county and country from %j', async query => {
  expect(await getBestSuggestion(query)).toBe('12 Mill Lane, Leeds, LS1 4ZB');
});

test.each(['Acme UK', 'Acme East Kent', 'Acme of Leeds'])(
  'keeps the whole name "%s" before a postcode',
  async name => {
    expect(await getBestSuggestion(`${name} LS1 4ZB`)).toBe(
      `${name}, Leeds, LS1 4ZB`,
    );
  },
);

test.each([
  ['rose cottage, tanner road, york', 'Rose Cottage, Tanner Road, York'],
  ['Acme Cars\n12 Tanner Rd\nYork', 'Acme Cars, 12 Tanner Road, York'],
  ['unit 4, acme park, nether oxby', 'Unit 4, Acme Park, Nether Oxby, Leeds'],
  ['12 unlisted street, leeds', '12 Unlisted Street, Leeds'],
])('keeps the unlisted first line of %j', async (query, expected) => {
  expect(await searchAddresses(server, query)).toEqual([expected]);
});

test.each([
  'xylophone works',
  'xylophone, zither',
  'big old xylophone',
  '!!',
  '12',
])('finds nothing for "%s"', async query => {
  expect(await searchAddresses(server, query)).toEqual([]);
});

test('returns at most eight suggestions', async () => {
  expect(await searchAddresses(server, 'M1 1')).toHaveLength(8);
});

test('accepts any text of a valid length', async () => {
  const fragment = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.constantFrom(...`&|!():*'"\\%_\0 `, 'tanner', ' LS1 4ZA ', '12 '),
  );
  const queries = fc
    .array(fragment)
    .map(fragments => fragments.join(''))
    .filter(isValidAddressQuery);

  await fc.assert(
    fc.asyncProperty(queries, async query => {
      await expect(searchAddresses(server, query)).resolves.toBeDefined();
    }),
  );
});

test.each([
  ['missing', ''],
  ['too short', 'q=a'],
  ['too long', `q=${'a'.repeat(201)}`],
  ['repeated', 'q=leeds&q=york'],
])('rejects a query that is %s', async (_name, query) => {
  expect((await server.app.inject(`/address?${query}`)).statusCode).toBe(400);
});

test('reports that no data has been imported', async () => {
  const {app} = await startTestServer();

  expect((await app.inject('/address?q=leeds')).json().code).toBe(
    'address_data_missing',
  );
});
