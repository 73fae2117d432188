import {readFile} from 'node:fs/promises';
import type {Job} from '@/entities/job/model/job';
import {serializeJob} from '@/entities/job/model/jobRow';
import {buildInsert} from '@/shared/db/statements';
import {createRandom} from '../../../dev/sampleData/random';
import {createSampleJob} from '../../../dev/sampleData/sampleJob';
import type {Phone} from './phone';

export type DeliveredJob = Pick<Job, 'jobNumber' | 'reg' | 'feePence'> & {
  date: string;
};

export async function launchOnPayslips(
  phone: Phone,
  jobs: readonly DeliveredJob[],
) {
  const random = createRandom(1);
  const inserts = jobs.map(({date, ...job}) =>
    buildInsert(
      'jobs',
      serializeJob({
        ...createSampleJob(random, {
          jobNumber: job.jobNumber,
          createdAt: Date.parse(`${date}T08:00Z`),
          transitionCount: 3,
        }),
        ...job,
        vehicleCheck: null,
      }),
    ),
  );
  await phone.launch();
  await phone.page.evaluate(async statements => {
    const {database} = await platebookDev.runtime.getLogbook();
    await database.write(statements);
  }, inserts);
  await phone.restart();
  await phone.openTab('Payslips');
}

export async function pickFile(
  phone: Phone,
  buttonName: string,
  name: string,
  bytes: Uint8Array,
) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapButton(buttonName),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** Taps the button that opens the share sheet, and reads the text that the preview downloads. */
export async function downloadText(phone: Phone, buttonName: string) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}
