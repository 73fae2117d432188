import type {ReactElement} from 'react';
import type {Payslip, ReadOutcome} from '@/entities/payslip/model/payslip';
import {MAX_STATEMENT_PAGE_COUNT} from '@/entities/reading/model/statement/readStatement';
import {Notice} from '@/shared/ui/Notice';

const NO_FIGURES_TITLES: Record<ReadOutcome, string> = {
  recognized: 'No figures were found',
  encrypted: 'This PDF is locked with a password',
  tooManyPages: `This PDF has more than ${MAX_STATEMENT_PAGE_COUNT} pages`,
  unreadable: 'This document could not be read',
};

/** Says where the figures of an unconfirmed payslip came from, or why it has none. */
export function ReadingNotice({payslip}: {payslip: Payslip}): ReactElement {
  const hasFigures = [
    payslip.period,
    payslip.grossPence,
    payslip.netPence,
  ].some(figure => figure !== null);
  return hasFigures ? (
    <Notice
      tone="info"
      title="Read from your payslip"
      message="Check these against the document, and fill in any that are missing."
    />
  ) : (
    <Notice
      tone="warning"
      title={NO_FIGURES_TITLES[payslip.readOutcome]}
      message="It has been kept. Type the figures in below."
    />
  );
}
