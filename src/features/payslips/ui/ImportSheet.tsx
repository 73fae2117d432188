import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {Sheet} from '@/shared/ui/Sheet';
import type {ReadProgress} from '../model/readDocument';

interface ImportSheetProps {
  progress: ReadProgress;
  onCancel(): void;
}

export function ImportSheet({
  progress: {pageNumber, pageCount},
  onCancel,
}: ImportSheetProps): ReactElement {
  return (
    <Sheet
      title="Import Payslip"
      footer={
        <Button
          label="Cancel"
          variant="tinted"
          className="grow"
          onPress={onCancel}
        />
      }
      onClose={onCancel}>
      <Text variant="item">
        {pageCount > 1
          ? `Reading page ${pageNumber} of ${pageCount}`
          : 'Reading the document'}
      </Text>
      <ProgressBar
        label="Import progress"
        fraction={pageNumber / (pageCount + 1)}
      />
      <Text variant="caption" color="muted">
        It is read on this phone, and needs no signal.
      </Text>
    </Sheet>
  );
}
