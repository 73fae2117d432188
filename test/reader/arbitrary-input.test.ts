import fc from 'fast-check';
import type {Reading} from '@/entities/reading/model/candidate';
import {
  MAX_LINE_COUNT,
  MAX_TEXT_LENGTH,
} from '@/entities/reading/model/layout/sizeLimit';
import {readScan, type ScanMode} from '@/entities/reading/model/readScan';
import {readText} from '@/entities/reading/model/readText';
import {
  MAX_STATEMENT_PAGE_COUNT,
  readStatement,
} from '@/entities/reading/model/statement/readStatement';
import {UserFacingError} from '@/shared/lib/errors';
import {MAX_PENCE} from '@/shared/lib/money';
import {parsePostcode} from '@contract/postcode';
import {formatRegistration} from '@contract/registration';
import {parseVin} from '@contract/vin';
import {postcodeArbitrary} from '../support/arbitraries';
import {readRows, TODAY, typesetLines} from './support';

const RUN_OPTIONS = {numRuns: 300};

const tokenArbitrary = fc.oneof(
  fc.constantFrom(
    ...'Reg:,VIN,Job no,Auth code,Collect from,to,Date,Fee,TOTAL,Net pay,YTD,Period,Tax week,W/E,£,|,-'.split(
      ',',
    ),
  ),
  fc.stringMatching(/^[A-Z0-9|$§l]{2,4} ?[A-Z0-9]{3}$/),
  fc.stringMatching(/^(WVW|SAL|[A-Z]{3})[A-Z0-9]{10}[0-9OIS]{4}$/),
  fc.stringMatching(/^\d{1,7}[.,/]\d\d(\/\d\d)?$/),
  postcodeArbitrary,
  fc.string({unit: 'binary'}),
);
const rowArbitrary = fc
  .array(fc.tuple(tokenArbitrary, fc.constantFrom('', ' ', '    ', '\t')), {
    maxLength: 5,
  })
  .map(parts => parts.flat().join(''));
const coordinateArbitrary = fc.oneof(
  {arbitrary: fc.nat(300), weight: 9},
  {arbitrary: fc.double(), weight: 1},
);
const linesArbitrary = fc.oneof(
  fc.array(rowArbitrary).map(rows => typesetLines(rows)),
  fc.array(
    fc.record({
      text: rowArbitrary,
      x: coordinateArbitrary,
      y: coordinateArbitrary,
      width: coordinateArbitrary,
      height: coordinateArbitrary,
    }),
  ),
);
const modeArbitrary = fc.constantFrom<ScanMode>(
  'document',
  'windscreen',
  'receipt',
);

function expectValidPence(pence: number): void {
  expect(Number.isInteger(pence) && pence >= 0 && pence <= MAX_PENCE).toBe(
    true,
  );
}

function expectValidCandidates(reading: Reading): void {
  const {
    reg = [],
    vin = [],
    costPence = [],
    postcode = [],
    pickupPostcode = [],
    dropoffPostcode = [],
  } = reading;
  // Only a UK format is split into two groups.
  reg.forEach(({value}) =>
    expect(formatRegistration(value)).toMatch(/^[A-Z\d]+ [A-Z\d]+$/),
  );
  vin.forEach(({value}) => expect(parseVin(value)).toBe(value));
  costPence.forEach(({value}) => expectValidPence(value));
  for (const {value} of [...postcode, ...pickupPostcode, ...dropoffPostcode]) {
    expect(parsePostcode(value)).toBe(value);
  }
  for (const {confidence} of Object.values(reading).flat()) {
    expect(confidence).toBeGreaterThan(0);
    expect(confidence).toBeLessThan(1);
  }
}

test('any lines give only valid candidates', () => {
  fc.assert(
    fc.property(modeArbitrary, linesArbitrary, (mode, lines) =>
      expectValidCandidates(
        readScan({mode, width: 300, height: 300, lines}, TODAY),
      ),
    ),
    RUN_OPTIONS,
  );
});

test('any text gives only valid candidates', () => {
  fc.assert(
    fc.property(fc.array(rowArbitrary), rows =>
      expectValidCandidates(readText(rows.join('\n'), TODAY)),
    ),
    RUN_OPTIONS,
  );
});

test('any pages give a statement with only valid amounts and periods', () => {
  fc.assert(
    fc.property(fc.array(linesArbitrary, {maxLength: 2}), pages => {
      const {grossPence, netPence, period, lines} = readStatement(pages, TODAY);

      [...grossPence, ...netPence].forEach(({value}) =>
        expectValidPence(value),
      );
      lines.forEach(({amountPence}) => expectValidPence(amountPence ?? 0));
      period.forEach(({value}) => expect(value.start <= value.end).toBe(true));
    }),
    RUN_OPTIONS,
  );
});

test('reads to the end of a text at the size limit', () => {
  const text = ' Reg: AB12 CDE'.padStart(MAX_TEXT_LENGTH, 'word ');

  expect(readText(text, TODAY).reg?.[0]?.value).toBe('AB12CDE');
});

test.each([
  ['pasted text', () => readText('x'.repeat(MAX_TEXT_LENGTH + 1), TODAY)],
  ['scanned text', () => readRows(['x'.repeat(MAX_TEXT_LENGTH + 1)])],
  ['scanned lines', () => readRows(Array(MAX_LINE_COUNT + 1).fill('x'))],
  [
    'statement pages',
    () => readStatement(Array(MAX_STATEMENT_PAGE_COUNT + 1).fill([]), TODAY),
  ],
])('refuses %s past the size limit', (_, read) => {
  expect(read).toThrow(UserFacingError);
});
