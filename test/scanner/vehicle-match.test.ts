import {
  compareVehicle,
  findDifferingIndexes,
} from '@/features/scanner/model/vehicleMatch';

const VEHICLE = {reg: 'AB12CDE', vin: ''};

test('a runner-up that equals the job’s registration is not a match', () => {
  const comparisons = compareVehicle(VEHICLE, {
    reg: [
      {field: 'reg', value: 'AB12CDF'},
      {field: 'reg', value: 'AB12CDE'},
    ],
  });

  expect(comparisons).toMatchObject([{isMatch: false}]);
});

test('an identifier that the job lacks is not compared', () => {
  const comparisons = compareVehicle(VEHICLE, {
    vin: [{field: 'vin', value: 'WF0KXXGCBKCA47316'}],
  });

  expect(comparisons).toEqual([]);
});

test.each([
  ['AB12CDE', 'AB12CDE', []],
  ['AB12CDE', 'AB13CDF', [3, 6]],
  ['A123BCD', 'A13BCD', [2]],
  ['A13BCD', 'A123BCD', []],
  ['XY9', 'AB12CDE', [0, 1, 2]],
])('%s differs from %s at indexes %j', (text, other, expectedIndexes) => {
  expect(findDifferingIndexes(text, other)).toEqual(expectedIndexes);
});
