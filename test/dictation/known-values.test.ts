import {readSpokenJob} from '@/entities/reading/model/speech/job/readSpokenJob';
import {addKnownValues} from '@/features/job-form/model/addKnownValues';
import {SAMPLE_LOCATIONS} from '../../dev/sampleData/sampleLocations';
import {TODAY} from './support';

const location = SAMPLE_LOCATIONS[0]!;

function readWithKnownValues(transcript: string) {
  return addKnownValues(readSpokenJob(transcript, TODAY), {
    savedLocations: [location],
    coordinatorNames: ['Stephen Clarke'],
  });
}

test('a spoken postcode gets the address of its Saved Location', () => {
  const {pickupPostcode} = readWithKnownValues(`from ${location.postcode}`);

  expect(pickupPostcode?.[0]?.address?.line1).toBe(location.line1);
});

test('a known coordinator who sounds the same is a runner-up', () => {
  const {coordinatorName} = readWithKnownValues('coordinator steven clark');

  expect(coordinatorName?.map(({value}) => value)).toEqual([
    'Steven Clark',
    'Stephen Clarke',
  ]);
});
