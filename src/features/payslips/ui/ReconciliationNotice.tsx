import type {ReactElement} from 'react';
import {isDisputed} from '@/entities/payslip/model/jobPayment';
import {
  linkJobs,
  markLinesVerified,
} from '@/entities/payslip/model/payslipCommands';
import type {Reconciliation} from '@/entities/payslip/model/reconcile';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {formatPence} from '@/shared/lib/money';
import {formatCount} from '@/shared/lib/text';
import {Notice} from '@/shared/ui/Notice';
import {useAction} from '@/shared/ui/useAction';
import {describeDisputedJobs, summarizeShortfall} from '../model/payMessages';

/** The result of the comparison, or what the driver must do to get one. */
export function ReconciliationNotice({
  reconciliation,
}: {
  reconciliation: Reconciliation;
}): ReactElement {
  const {payslip, payments, hasJobLines, unexplainedPence} = reconciliation;
  const database = useDatabase();
  const unknownJobIds = payments
    .filter(({status}) => status === 'unknown')
    .map(({job}) => job.id);
  const linkAll = useAction(
    () => linkJobs(database, payslip.id, unknownJobIds),
    'The jobs were not linked.',
  );
  const verifyLines = useAction(
    () => markLinesVerified(database, payslip.id),
    'The payslip was not saved.',
  );

  if (payments.some(isDisputed)) {
    return (
      <Notice
        tone="danger"
        title={summarizeShortfall(reconciliation)}
        message={describeDisputedJobs(reconciliation)}
      />
    );
  }
  if (payments.every(({status}) => status === 'notOwed')) {
    return (
      <Notice
        tone="neutral"
        title="No jobs in this period"
        message="If you expected some, edit the payslip and check its dates."
      />
    );
  }
  if (unknownJobIds.length === 0) {
    return (
      <Notice
        tone="success"
        title="All paid"
        message="Every job in this period is on a payslip."
      />
    );
  }
  if (!hasJobLines) {
    return (
      <Notice
        tone="info"
        title="No job lines were read"
        message="So Platebook cannot tell which jobs this pays. Link them all, or tap them one by one."
        action={{
          label: `Link ${formatCount(unknownJobIds.length, 'job')} as paid`,
          onPress: linkAll.run,
        }}
      />
    );
  }
  if (unexplainedPence !== 0) {
    const cause =
      unexplainedPence === null
        ? 'There is no gross or net to check the lines against.'
        : `The lines come to ${formatPence(Math.abs(unexplainedPence))} ${unexplainedPence > 0 ? 'less' : 'more'} than the total.`;
    return (
      <Notice
        tone="warning"
        title="A line may be missed or misread"
        message={`${cause} Compare the unknown jobs with the document, and tap one to correct it.`}
        action={{label: 'I have checked them', onPress: verifyLines.run}}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={`${formatCount(unknownJobIds.length, 'job')} to check`}
      message="A line on this or another payslip has no job yet, or a fee could not be read."
    />
  );
}
