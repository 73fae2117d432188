import fc from 'fast-check';
import {
  parseChargePercent,
  parseOdometer,
} from '@/entities/handover/model/readings';
import {formatNumber} from '@/shared/lib/decimal';
import {formatDistance} from '@/shared/lib/distance';

test('an odometer reading is displayed as it was typed, in either unit', () => {
  fc.assert(
    fc.property(
      fc.nat(1_999_999),
      fc.constantFrom('mi', 'km'),
      (reading, unit) => {
        const text = formatNumber(reading);

        expect(formatDistance(parseOdometer(text, unit)!, unit)).toBe(
          `${text} ${unit}`,
        );
      },
    ),
  );
});

test('a blank odometer is not a reading of zero', () => {
  expect(parseOdometer(' ', 'mi')).toBeNull();
});

test.each(['24.118', '-5', '24k', '2000000'])(
  'the odometer text "%s" is rejected',
  text => {
    expect(() => parseOdometer(text, 'mi')).toThrow(
      'Enter a whole number up to 1,999,999.',
    );
  },
);

test('a charge may end with a percent sign', () => {
  expect(parseChargePercent('80 %')).toBe(80);
});

test('a charge above 100 is rejected', () => {
  expect(() => parseChargePercent('101')).toThrow('up to 100');
});
