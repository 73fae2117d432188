import fc from 'fast-check';
import {
  appendMark,
  describeLocation,
  MAX_MARKS_PER_STOP,
} from '@/entities/handover/model/damage';
import {
  findNearestLocation,
  listLocations,
  OUTLINE_SIZE,
} from '@/entities/handover/model/outline/outline';
import {SCRATCH} from './signedJob';

describe.each(['car', 'van'] as const)('on a %s', bodyType => {
  const locations = listLocations(bodyType);

  test('every part that a tap can select is also in the list', () => {
    const listedNames = locations.map(describeLocation);
    fc.assert(
      fc.property(
        fc.nat(OUTLINE_SIZE.width),
        fc.nat(OUTLINE_SIZE.height),
        (x, y) => {
          expect(listedNames).toContain(
            describeLocation(findNearestLocation(bodyType, {x, y})),
          );
        },
      ),
    );
  });

  test('each exterior part in the list is marked where a tap selects it', () => {
    const exteriorLocations = locations.filter(({part}) => part !== 'interior');

    expect(
      exteriorLocations.map(location =>
        findNearestLocation(bodyType, location),
      ),
    ).toEqual(exteriorLocations);
  });

  test('the offside view is mirrored', () => {
    const leftWheels = [
      {x: 72, y: 94},
      {x: 78, y: 212},
    ];

    expect(
      leftWheels.map(point =>
        describeLocation(findNearestLocation(bodyType, point)),
      ),
    ).toEqual(['Nearside front wheel', 'Offside rear wheel']);
  });
});

test('a mark past the limit is rejected', () => {
  expect(() =>
    appendMark(new Array(MAX_MARKS_PER_STOP).fill(SCRATCH), SCRATCH),
  ).toThrow('can hold 50 marks');
});
