import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import type {Acceptance} from '@/entities/reading/model/acceptance';
import type {Candidate} from '@/entities/reading/model/candidate';
import {CandidateList} from '@/entities/reading/ui/CandidateList';
import {formatPence} from '@/shared/lib/money';
import {ChipRow} from '@/shared/ui/ChipRow';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {Notice} from '@/shared/ui/Notice';
import type {AcceptReceiptAction} from '../model/useAcceptReceipt';
import {useReceiptJob} from '../model/useReceiptJob';
import type {Scanner} from '../model/useScanner';
import {ScanPanel} from './ScanPanel';

const BODY_HEIGHT = 144;

interface ReceiptPanelProps {
  scanner: Scanner;
  /** The job of the open leg editor. Without it, the driver chooses a job for a new leg. */
  jobId: string | undefined;
  acceptReceipt: AcceptReceiptAction;
}

export function ReceiptPanel({
  scanner,
  jobId: editorJobId,
  acceptReceipt,
}: ReceiptPanelProps): ReactElement {
  const {jobId, recentJobs, selectJob} = useReceiptJob(editorJobId);
  const {reading, receipt} = scanner.results;
  const total = reading.costPence?.[0];
  const isTotalMissing = !total && scanner.isSettled;

  function submitReceipt(acceptance: Acceptance): void {
    if (receipt && jobId !== undefined) {
      acceptReceipt.run({jobId, imagePath: receipt.imagePath, acceptance});
    }
  }

  function acceptCost(candidate: Candidate): void {
    submitReceipt({tapped: [candidate], untapped: []});
  }

  return (
    <ScanPanel
      scanner={scanner}
      title={isTotalMissing ? 'Total not found' : total && 'Tap to accept'}
      bodyHeight={BODY_HEIGHT}
      footer={
        <Button
          label={isTotalMissing ? 'Keep photo only' : 'Accept'}
          className="grow"
          isBusy={acceptReceipt.isRunning}
          isDisabled={jobId === undefined || !(total || isTotalMissing)}
          onPress={() =>
            submitReceipt({tapped: [], untapped: total ? [total] : []})
          }
        />
      }>
      {jobId === undefined && (
        <Notice
          tone="info"
          message="A receipt belongs to a job’s travel leg. Save a job first."
        />
      )}
      {editorJobId === undefined && jobId !== undefined && (
        <ChoiceField
          label="Add a travel leg to"
          optionLabels={Object.fromEntries(
            recentJobs.map(job => [job.id, job.jobNumber]),
          )}
          value={jobId}
          onChange={selectJob}
        />
      )}
      {isTotalMissing ? (
        <AmountChoices amounts={receipt?.amounts ?? []} onPress={acceptCost} />
      ) : (
        <CandidateList
          reading={reading}
          tapped={[]}
          fields={['costPence']}
          isSearching={scanner.isSearching}
          onPress={acceptCost}
        />
      )}
    </ScanPanel>
  );
}

interface AmountChoicesProps {
  /** In pence. */
  amounts: readonly number[];
  onPress(candidate: Candidate): void;
}

function AmountChoices({amounts, onPress}: AmountChoicesProps): ReactElement {
  return (
    <>
      <Text color="muted">
        {amounts.length > 0
          ? 'Tap the amount you paid, or keep the photo and type the cost.'
          : 'Get the whole receipt flat and in good light, or keep the photo and type the cost.'}
      </Text>
      <ChipRow
        actions={amounts.map(pence => ({
          label: formatPence(pence),
          onPress: () => onPress({field: 'costPence', value: pence}),
        }))}
      />
    </>
  );
}
