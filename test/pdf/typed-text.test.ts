import {createAddress} from '@/entities/address/model/address';
import {MAX_CAPTION_LENGTH} from '@/entities/photo/model/photo';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {insertJob, insertLeg} from '../support/builders';
import {insertPhoto} from '../support/images';
import {
  expectAccurateContents,
  expectWellFormedPages,
  exportJobPdf,
} from '../support/pdfExport';
import type {ParsedPdf} from '../support/readPdf';
import {openTestLogbook} from '../support/testDevice';

const WORD_LENGTH = 5;
const SCRIPT_CAPTION = '<script>alert("x")</script> &amp; <b>';
const POLISH_CAPTION = 'Zażółć gęślą jaźń';
/** System fonts draw these wider than the estimate for a character that the embedded font lacks. */
const WIDE_GLYPHS = '‱⸻'.repeat(40);

/** Distinct words that total `textLength` characters with their spaces: `n000`, `n001` and so on. */
function buildWords(initial: string, textLength: number) {
  return Array.from(
    {length: textLength / WORD_LENGTH},
    (_, index) => initial + String(index).padStart(3, '0'),
  );
}

const NOTE_WORDS = buildWords('n', TEXT_LIMITS.notes);
const LEG_NOTE_WORDS = buildWords('t', TEXT_LIMITS.notes);
const CAPTION_WORDS = buildWords('c', MAX_CAPTION_LENGTH);

let pdf: ParsedPdf;

beforeAll(async () => {
  const logbook = await openTestLogbook();
  const wideName = 'W'.repeat(TEXT_LIMITS.name);
  const wideLine = 'W'.repeat(TEXT_LIMITS.addressLine);
  await logbook.settingsStore.updateState({driverName: WIDE_GLYPHS});
  const job = await insertJob(logbook.database, {
    jobNumber: 'W'.repeat(TEXT_LIMITS.code),
    coordinatorName: wideName,
    make: wideName,
    dropoff: createAddress({name: wideName, line1: wideLine, line2: wideLine}),
    notes: NOTE_WORDS.join(' '),
  });
  await insertLeg(logbook.database, job.id, {notes: LEG_NOTE_WORDS.join(' ')});
  for (const caption of [
    SCRIPT_CAPTION,
    POLISH_CAPTION,
    CAPTION_WORDS.join('\n'),
    WIDE_GLYPHS,
  ]) {
    await insertPhoto(logbook, job.id, {caption});
  }
  await insertPhoto(logbook, job.id, {category: 'other'});
  pdf = await exportJobPdf(logbook, job.id);
});

test.each([
  ['note', NOTE_WORDS],
  ['leg note', LEG_NOTE_WORDS],
  ['caption', CAPTION_WORDS],
])('a %s at the length limit is printed in full', (_, words) => {
  expect(pdf.text.split(' ').filter(word => words.includes(word))).toEqual(
    words,
  );
});

test('HTML in a caption stays text', () => {
  expect(pdf.text).toContain(SCRIPT_CAPTION);
});

test('Polish letters are selectable text', () => {
  expect(pdf.text).toContain(POLISH_CAPTION);
});

test('long words and wide glyphs stay inside the margins', () => {
  expectWellFormedPages(pdf);
});

test('the contents account for text that flows across pages', () => {
  expectAccurateContents(pdf, [
    'Job details',
    'Route and times',
    'Vehicle',
    'Notes',
    'Travel legs',
    'Pickup photos',
    'Other photos',
  ]);
});
