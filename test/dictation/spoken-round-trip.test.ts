import fc from 'fast-check';
import {parsePostcode} from '@contract/postcode';
import {parseRegistration} from '@contract/registration';
import {createRandom} from '../../dev/sampleData/random';
import {speakCode, speakNumber} from '../../dev/sampleData/spokenPhrases';
import {readPhrase} from './support';

const postcodeArbitrary = fc.stringMatching(
  /^(?:AB|B|CO|DE|E|IP|LL|LS|M|OX|SO|W|YO)[1-9]\d? \d[ABD-HJLNP-UW-Z]{2}$/,
);
const regArbitrary = fc.stringMatching(
  /^[A-HJ-PR-Y]{2}[0156][2-9] [A-HJ-PR-Z]{3}$/,
);
const placeArbitrary = fc.constantFrom(
  'Leeds',
  'Pride Park',
  'Derby station',
  'Stoke on Trent',
  "King's Cross",
);

test('a job is read in any order and any style of spelling', () => {
  fc.assert(
    fc.property(
      fc.record({
        jobNumber: fc.stringMatching(/^[A-Z]{0,2}\d{3,7}$/),
        reg: regArbitrary,
        pickupPostcode: postcodeArbitrary,
        dropoffPostcode: postcodeArbitrary,
      }),
      fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}),
      fc.nat(),
      (job, order, seed) => {
        const random = createRandom(seed);
        const phrases = [
          `job ${speakCode(job.jobNumber, random)}`,
          `reg ${speakCode(job.reg, random)}`,
          `from ${speakCode(job.pickupPostcode, random)}`,
          `to ${speakCode(job.dropoffPostcode, random)}`,
        ];
        const heard = order.map(index => phrases[index]).join(' ');

        expect({heard, ...readPhrase('job', heard)}).toEqual({
          heard,
          ...job,
          reg: parseRegistration(job.reg),
        });
      },
    ),
    {numRuns: 500},
  );
});

test('a leg is read in any order and any style of cost', () => {
  fc.assert(
    fc.property(
      fc.record({
        fromText: placeArbitrary,
        toText: placeArbitrary,
        distanceMiles: fc.integer({min: 1, max: 999}),
      }),
      fc.integer({min: 1, max: 999}),
      fc.integer({min: 10, max: 99}),
      fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}),
      fc.nat(),
      (leg, pounds, pence, order, seed) => {
        const phrases = [
          'by taxi',
          `from ${leg.fromText} to ${leg.toText}`,
          `for ${speakNumber(leg.distanceMiles)} miles`,
          createRandom(seed).pickItem([
            `£${pounds}.${pence}`,
            `${pounds} pounds ${pence}`,
            `${speakNumber(pounds)} pound ${speakNumber(pence)}`,
            `${speakNumber(pounds)} quid and ${speakNumber(pence)} pence`,
          ]),
        ];
        const heard = order.map(index => phrases[index]).join(' ');

        expect({heard, ...readPhrase('leg', heard)}).toEqual({
          heard,
          ...leg,
          mode: 'taxi',
          costPence: pounds * 100 + pence,
        });
      },
    ),
    {numRuns: 500},
  );
});

test('any sequence of words gives only valid values', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom(
      ...'job reg from to sorry double oh a for twenty 4 AB LS1 4AP £ point half miles pounds dash constructor'.split(
        ' ',
      ),
    ),
    fc.string({maxLength: 4}),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('name', 'notes', 'job', 'leg'),
      fc.array(wordArbitrary, {maxLength: 30, size: 'max'}),
      (target, words) => {
        const values = readPhrase(target, words.join(' '));

        const invalidEntries = Object.entries(values).filter(
          ([field, value]) =>
            value === '' ||
            Number.isNaN(value) ||
            (field === 'costPence' && !Number.isInteger(value)) ||
            (field === 'reg' && parseRegistration(`${value}`) !== value) ||
            (field.endsWith('Postcode') && parsePostcode(`${value}`) !== value),
        );
        expect(invalidEntries).toEqual([]);
      },
    ),
    {numRuns: 1000},
  );
});
