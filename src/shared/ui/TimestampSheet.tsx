import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {describeFailure} from '@/shared/lib/errors';
import {
  formatTime,
  getLondonDate,
  getLondonTimestamp,
} from '@/shared/lib/londonTime';
import {DateTimeField} from './form/DateTimeField';
import {FieldRow} from './form/FieldRow';
import {Notice} from './Notice';
import {Sheet} from './Sheet';

interface TimestampSheetProps {
  title: string;
  timestamp: number;
  /** A rejection is shown in the sheet, which then stays open. */
  onSave(timestamp: number): Promise<unknown>;
  onClose(): void;
}

/** Edits a timestamp as a London date and time. */
export function TimestampSheet({
  title,
  timestamp,
  onSave,
  onClose,
}: TimestampSheetProps): ReactElement {
  const [date, setDate] = useState(getLondonDate(timestamp));
  const [time, setTime] = useState(formatTime(timestamp));
  const save = useMutation({
    mutationFn: () => onSave(getLondonTimestamp(date, time)),
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={title}
      footer={
        <Button
          label="Save time"
          className="grow"
          isBusy={save.isPending}
          onPress={save.mutate}
        />
      }
      onClose={onClose}>
      <FieldRow>
        <DateTimeField
          mode="date"
          label="Date"
          value={date}
          onChange={setDate}
        />
        <DateTimeField
          mode="time"
          label="Time"
          value={time}
          onChange={setTime}
        />
      </FieldRow>
      {save.isError && (
        <Notice
          tone="danger"
          message={describeFailure(save.error, 'The time was not changed.')}
        />
      )}
    </Sheet>
  );
}
