import {readSpokenJob} from '@/entities/reading/model/speech/job/readSpokenJob';
import {readPhrase, TODAY} from './support';

test.each([
  'job four four seven one nine two M17 1AB',
  'job 4 4 7 1 9 2 M17 1AB',
  'job four four seven one nine two mike one seven one alpha bravo',
])('a 2 between a code and the only postcode means "to": %s', heard => {
  expect(readPhrase('job', heard)).toEqual({
    jobNumber: '44719',
    dropoffPostcode: 'M17 1AB',
  });
});

test('the code that ends in the 2 is a runner-up', () => {
  const {jobNumber} = readSpokenJob('job four seven nine two M17 1AB', TODAY);

  expect(jobNumber?.map(({value}) => value)).toEqual(['479', '4792']);
});

test.each([
  ['job four seven nine two LS1 4AP to M17 1AB', '4792'],
  ['job four seven nine two to M17 1AB', '4792'],
  ['job four seven ninety two M17 1AB', '4792'],
  ['job four seven double two M17 1AB', '4722'],
])('the 2 stays a digit in: %s', (heard, expectedJobNumber) => {
  expect(readPhrase('job', heard).jobNumber).toBe(expectedJobNumber);
});
