import {readPhrase} from './support';

test.each([
  [
    'train from Manchester Piccadilly to London Euston £89.50',
    {
      mode: 'train',
      fromText: 'Manchester Piccadilly',
      toText: 'London Euston',
      costPence: 8950,
    },
  ],
  [
    'Took the bus from Wakefield to Leeds, it was £2.',
    {mode: 'bus', fromText: 'Wakefield', toText: 'Leeds', costPence: 200},
  ],
  [
    'Uber to Birmingham New Street nine pounds and five pence',
    {mode: 'taxi', toText: 'Birmingham New Street', costPence: 905},
  ],
  [
    'coach from Bristol to Cardiff a fiver',
    {mode: 'bus', fromText: 'Bristol', toText: 'Cardiff', costPence: 500},
  ],
  [
    'train Stafford to Crewe 7:60',
    {mode: 'train', fromText: 'Stafford', toText: 'Crewe', costPence: 760},
  ],
  [
    'Leeds to York by train 12.40',
    {mode: 'train', fromText: 'Leeds', toText: 'York', costPence: 1240},
  ],
  [
    'train from Stoke on Trent to Newcastle upon Tyne forty two quid',
    {
      mode: 'train',
      fromText: 'Stoke on Trent',
      toText: 'Newcastle upon Tyne',
      costPence: 4200,
    },
  ],
  [
    'walked to the bus station half a mile',
    {mode: 'walk', toText: 'Bus station', distanceMiles: 0.5},
  ],
  [
    'drive from Derby to Hull eighty four point three miles',
    {mode: 'drive', fromText: 'Derby', toText: 'Hull', distanceMiles: 84.3},
  ],
  [
    'flew from Glasgow to Heathrow Terminal 5 £120',
    {
      mode: 'flight',
      fromText: 'Glasgow',
      toText: 'Heathrow Terminal 5',
      costPence: 12000,
    },
  ],
  [
    'ferry from Portsmouth to the Isle of Wight twenty two pounds',
    {
      mode: 'other',
      fromText: 'Portsmouth',
      toText: 'Isle of Wight',
      costPence: 2200,
    },
  ],
  [
    'the 10:15 train to Hull £14',
    {mode: 'train', toText: 'Hull', costPence: 1400},
  ],
  [
    'the number 36 bus from Ripon to Harrogate two pounds',
    {mode: 'bus', fromText: 'Ripon', toText: 'Harrogate', costPence: 200},
  ],
  [
    'train from Leeds 2 York £8',
    {mode: 'train', fromText: 'Leeds', toText: 'York', costPence: 800},
  ],
  [
    'train to York for twelve pounds',
    {mode: 'train', toText: 'York', costPence: 1200},
  ],
  [
    'train was cancelled so got a taxi to Selby £31',
    {mode: 'taxi', toText: 'Selby', costPence: 3100},
  ],
  [
    'tube from Seven Sisters to Mile End £2.80',
    {
      mode: 'train',
      fromText: 'Seven Sisters',
      toText: 'Mile End',
      costPence: 280,
    },
  ],
  [
    "train from St. Albans to King's Cross off peak return £15.20",
    {
      mode: 'train',
      fromText: 'St Albans',
      toText: "King's Cross",
      costPence: 1520,
    },
  ],
  [
    'train twelve oh five to Leeds £9',
    {mode: 'train', toText: 'Leeds', costPence: 900},
  ],
  ['train home £22', {mode: 'train', toText: 'Home', costPence: 2200}],
  [
    'taxi from LS1 4AP to the train station cost me 7 quid',
    {
      mode: 'taxi',
      fromText: 'LS1 4AP',
      toText: 'Train station',
      costPence: 700,
    },
  ],
  [
    'Train, Doncaster to Peterborough, 80 miles, £34.10.',
    {
      mode: 'train',
      fromText: 'Doncaster',
      toText: 'Peterborough',
      costPence: 3410,
      distanceMiles: 80,
    },
  ],
  [
    'train from Preston to Carlisle twenty-three ninety-five',
    {mode: 'train', fromText: 'Preston', toText: 'Carlisle', costPence: 2395},
  ],
  [
    'Train from Sheffield to Nottingham, cost £18.30, 38 miles.',
    {
      mode: 'train',
      fromText: 'Sheffield',
      toText: 'Nottingham',
      costPence: 1830,
      distanceMiles: 38,
    },
  ],
  [
    'I got the train from Wigan North Western to Warrington Bank Quay six pound twenty',
    {
      mode: 'train',
      fromText: 'Wigan North Western',
      toText: 'Warrington Bank Quay',
      costPence: 620,
    },
  ],
  [
    'twelve pounds forty train from Leeds to York',
    {mode: 'train', fromText: 'Leeds', toText: 'York', costPence: 1240},
  ],
  ['£6 taxi to Corby', {mode: 'taxi', toText: 'Corby', costPence: 600}],
  [
    'caught a bus into town one seventy',
    {mode: 'bus', toText: 'Town', costPence: 170},
  ],
  [
    'drove from Leeds to Bristol two hundred and six miles',
    {mode: 'drive', fromText: 'Leeds', toText: 'Bristol', distanceMiles: 206},
  ],
  [
    'walked quarter of a mile to Selby station',
    {mode: 'walk', toText: 'Selby station', distanceMiles: 0.25},
  ],
  [
    '2 mile walk from the auction to Measham',
    {mode: 'walk', fromText: 'Auction', toText: 'Measham', distanceMiles: 2},
  ],
  [
    'the seven forty five bus to Otley two quid',
    {mode: 'bus', toText: 'Otley', costPence: 200},
  ],
  [
    "6 o'clock coach to Leeds £11",
    {mode: 'bus', toText: 'Leeds', costPence: 1100},
  ],
  [
    'X84 bus Leeds to Ilkley £2',
    {mode: 'bus', fromText: 'Leeds', toText: 'Ilkley', costPence: 200},
  ],
  [
    'train from Leeds to Hull via Selby nine ninety',
    {mode: 'train', fromText: 'Leeds', toText: 'Hull', costPence: 990},
  ],
  [
    'Travelled from Luton Airport to Bedford by taxi for £28',
    {
      mode: 'taxi',
      fromText: 'Luton Airport',
      toText: 'Bedford',
      costPence: 2800,
    },
  ],
  [
    'taxi from BCA Blackbushe to Fleet train station £9.50',
    {
      mode: 'taxi',
      fromText: 'BCA Blackbushe',
      toText: 'Fleet train station',
      costPence: 950,
    },
  ],
  [
    'tram from Bury to Victoria four sixty',
    {mode: 'other', fromText: 'Bury', toText: 'Victoria', costPence: 460},
  ],
  [
    'plane to Aberdeen £79.99',
    {mode: 'flight', toText: 'Aberdeen', costPence: 7999},
  ],
  ['bus to Derby to fifty', {mode: 'bus', toText: 'Derby', costPence: 250}],
  [
    'train to Crewe ate fifty',
    {mode: 'train', toText: 'Crewe', costPence: 850},
  ],
  [
    'minicab from 14 Wharf Road to Derby £7',
    {mode: 'taxi', fromText: '14 Wharf Road', toText: 'Derby', costPence: 700},
  ],
])('separates the fields: %s', (heard, expected) => {
  expect(readPhrase('leg', heard)).toEqual(expected);
});

test.each([
  [
    'bus sorry train from Leeds to York',
    {mode: 'train', fromText: 'Leeds', toText: 'York'},
  ],
  [
    'train from Leeds to York no sorry Hull',
    {mode: 'train', fromText: 'Leeds', toText: 'Hull'},
  ],
  ['taxi ten pounds make that twelve pounds', {mode: 'taxi', costPence: 1200}],
  ['taxi ten pounds I mean twelve', {mode: 'taxi', costPence: 1200}],
  [
    'train from Leeds sorry Bradford to York',
    {mode: 'train', fromText: 'Bradford', toText: 'York'},
  ],
  ['train twelve forty no twelve fifty', {mode: 'train', costPence: 1250}],
  ['walked two sorry three miles', {mode: 'walk', distanceMiles: 3}],
  [
    'train to York £12 actually it was a bus',
    {mode: 'bus', toText: 'York', costPence: 1200},
  ],
])('applies the correction: %s', (heard, expected) => {
  expect(readPhrase('leg', heard)).toEqual(expected);
});

test.each([
  'hang on I need to find the ticket',
  'I want to ring the office',
  'Nice weather today',
  'what time is it',
])('offers nothing for: %s', heard => {
  expect(readPhrase('leg', heard)).toEqual({});
});
