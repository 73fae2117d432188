import {
  readStatement,
  type StatementLine,
} from '@/entities/reading/model/statement/readStatement';
import {groupBy, sumBy} from '@/shared/lib/array';
import type {DateRange} from '@/shared/lib/dateRange';
import type {TextLine} from '@/shared/services/textRecognizer';
import {loadJsonLines, TODAY} from '../reader/support';
import {openTestLogbook} from '../support/testDevice';
import {getStatuses, insertPayJob, insertPayslip} from './support';

interface StatementCase {
  name: string;
  pages: TextLine[][];
  expected: {period: DateRange; lines: StatementLine[]};
}

test.each(loadJsonLines<StatementCase>('statements/recognized.jsonl'))(
  '$name reconciles with a log of its jobs and one more',
  async ({pages, expected}) => {
    const {database} = await openTestLogbook();
    const linesByJobNumber = groupBy(
      expected.lines.filter(({kind}) => kind === 'fee' || kind === 'extra'),
      line => line.references[0] ?? `JOB-${line.reg}`,
    );
    for (const [jobNumber, lines] of linesByJobNumber) {
      await insertPayJob(database, {
        jobNumber,
        reg: lines[0]!.reg ?? '',
        scheduledDate: lines[0]!.date ?? expected.period.start,
        feePence: sumBy(lines, line => line.amountPence!),
      });
    }
    await insertPayJob(database, {
      jobNumber: 'MISSING',
      reg: 'KN70UYE',
      scheduledDate: expected.period.end,
    });

    const {lines, period, grossPence} = readStatement(pages, TODAY);
    const payslipId = await insertPayslip(database, lines, {
      period: period[0]!.value,
      grossPence: grossPence[0]!.value,
    });

    expect(await getStatuses(database, payslipId)).toEqual({
      ...Object.fromEntries(
        [...linesByJobNumber.keys()].map(jobNumber => [jobNumber, 'paid']),
      ),
      MISSING: expected.lines.length > 0 ? 'notListed' : 'unknown',
    });
  },
);
