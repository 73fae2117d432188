import path from 'node:path';
import {createAddress} from '@/entities/address/model/address';
import {updateJob} from '@/entities/job/model/jobRepository';
import {storeImage} from '@/shared/files/imageStorage';
import {HOUR_MS} from '@/shared/lib/duration';
import {insertJob, insertLeg, NOW} from '../support/builders';
import {
  createImage,
  getImageStorage,
  insertPhoto,
  writeTemporaryImage,
} from '../support/images';
import {
  expectAccurateContents,
  expectWellFormedPages,
  exportJobPdf,
  type JobPdf,
} from '../support/pdfExport';
import {openTestLogbook} from '../support/testDevice';

const VIN = 'WF0XXXGCHXAB12345';
const VEHICLE = {
  reg: 'AB12CDE',
  make: 'Ford',
  model: 'Focus',
  year: 2018,
  colour: 'Blue',
  fuel: 'Petrol',
};
const RECEIPT_WIDTH = 30;

describe('a job with every field, a receipt and one photo', () => {
  let pdf: JobPdf;

  beforeAll(async () => {
    const logbook = await openTestLogbook();
    const {database, settingsStore} = logbook;
    await settingsStore.updateState({
      driverName: 'Sam Reid',
      driverIdPrefix: 'DRV-',
    });
    const job = await insertJob(database, {
      ...VEHICLE,
      vin: VIN,
      driverIdSuffix: '42',
      authCode: 'K7Q2',
      coordinatorName: 'Priya Patel',
      tradePlate: '04172',
      scheduledDate: '2027-01-19',
      pickup: createAddress({
        name: 'North Compound',
        line1: 'Gelderd Road',
        town: 'Leeds',
        postcode: 'LS12 6HW',
      }),
      dropoff: createAddress({postcode: 'B33 0TJ'}),
      notes: 'Keys at the gatehouse.',
      clientName: 'Acme Fleet',
      feePence: 5800,
      waitingFeePence: 1250,
      vehicleCheck: {
        ...VEHICLE,
        taxStatus: 'untaxed',
        taxDue: null,
        motStatus: 'valid',
        motExpiry: '2027-01-29',
        checkedAt: NOW,
      },
    });
    await updateJob(database, job.id, NOW, () => ({
      status: 'delivered',
      statusTimes: {
        in_progress: {at: NOW, isCorrected: false},
        collected: {at: NOW + HOUR_MS, isCorrected: true},
        delivered: {at: NOW + 2 * HOUR_MS, isCorrected: false},
      },
    }));
    const receipt = await storeImage(
      getImageStorage(logbook),
      await writeTemporaryImage(logbook, createImage(RECEIPT_WIDTH, 60)),
    );
    await insertLeg(database, job.id, {
      distanceMiles: 25,
      notes: 'Off peak',
      payer: 'claim',
      receiptPath: receipt.filePath,
    });
    await insertLeg(database, job.id, {
      distanceMiles: 6.5,
      costPence: 760,
      payer: 'driver',
    });
    await insertPhoto(logbook, job.id, {
      category: 'damage',
      caption: 'Scuffed wheel',
    });
    pdf = await exportJobPdf(logbook, job.id);
  });

  test.each([
    'Job J1001 2018 Ford Focus · Blue · Petrol AB12 CDE',
    'Status Delivered',
    'Driver Sam Reid',
    'Driver ID DRV-42',
    'Trade plate 04172',
    'Authorisation code K7Q2',
    'Client Acme Fleet',
    'Coordinator Priya Patel',
    'Scheduled 19 Jan 2027',
    'Logged 20 Jan 2027, 10:00',
    'Pickup North Compound Gelderd Road, Leeds, LS12 6HW',
    'Drop-off B33 0TJ',
    `VIN ${VIN}`,
    'Untaxed MOT due 29 Jan Last checked 20 Jan 2027, 10:00',
    'Notes Keys at the gatehouse.',
    'Fee £58.00 Waiting time £12.50 Total pay £70.50',
    'Travel to claim back £12.40',
    'Train Leeds to York Off peak Claim back 25 mi £12.40',
    'Total 31.5 mi £20.00',
    'Scuffed wheel Damage 1 · 20 Jan 2027, 10:00',
  ])('prints "%s"', expectedText => {
    expect(pdf.text).toContain(expectedText);
  });

  test('marks only the corrected status time', () => {
    expect(pdf.text).toContain(
      'Started 20 Jan 2027, 10:00 Collected 20 Jan 2027, 11:00 (corrected) Delivered 20 Jan 2027, 12:00 Vehicle',
    );
  });

  test('embeds the receipt and the photo', () => {
    expect(pdf.imageWidths).toEqual([RECEIPT_WIDTH, 80]);
  });

  test('has accurate contents', () => {
    expectAccurateContents(pdf, [
      'Job details',
      'Route and times',
      'Vehicle',
      'Notes',
      'Pay',
      'Travel legs',
      'Receipts',
      'Damage photos',
    ]);
  });

  test('has well-formed pages', () => {
    expectWellFormedPages(pdf);
  });
});

describe('a job with only the number A/12:3 and a VIN', () => {
  let pdf: JobPdf;

  beforeAll(async () => {
    const logbook = await openTestLogbook();
    const job = await insertJob(logbook.database, {
      jobNumber: 'A/12:3',
      reg: '',
      vin: VIN,
    });
    pdf = await exportJobPdf(logbook, job.id);
  });

  test('takes one page', () => {
    expect(pdf.pages).toHaveLength(1);
  });

  test('omits empty sections from the contents', () => {
    expectAccurateContents(pdf, ['Job details', 'Vehicle']);
  });

  test('prints the job number as typed', () => {
    expect(pdf.text).toContain('Job A/12:3');
  });

  test('has a safe file name', () => {
    expect(path.basename(pdf.path)).toBe(`A-12-3-${VIN}.pdf`);
  });
});
