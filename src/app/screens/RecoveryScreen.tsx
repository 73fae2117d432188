import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {
  CorruptDatabaseError,
  UnsupportedSchemaVersionError,
} from '@/shared/db/errors';
import {describeFailure} from '@/shared/lib/errors';
import {EmptyState} from '@/shared/ui/EmptyState';

interface RecoveryScreenProps {
  error: unknown;
  onRetry(): void;
  onReplaceDatabase(): Promise<void>;
}

/** Shown when start-up or rendering throws. */
export function RecoveryScreen({
  error,
  onRetry,
  onReplaceDatabase,
}: RecoveryScreenProps): ReactElement {
  return (
    <EmptyState icon={LifeBuoy} {...describeProblem(error)}>
      <Button label="Try again" onPress={onRetry} />
      {error instanceof CorruptDatabaseError && (
        <Button
          variant="tinted"
          label="Start a new log"
          onPress={() => onReplaceDatabase().finally(onRetry)}
        />
      )}
    </EmptyState>
  );
}

function describeProblem(error: unknown): {title: string; message: string} {
  if (error instanceof UnsupportedSchemaVersionError) {
    return {
      title: 'Update Platebook',
      message:
        'Your log was saved by a newer version of Platebook. It has not been changed. Update the app to open it.',
    };
  }
  if (error instanceof CorruptDatabaseError) {
    return {
      title: 'Your log is damaged',
      message:
        'The damaged log and its photos stay on this phone, untouched. To carry on, start a new log, then restore your backup from Settings.',
    };
  }
  return {
    title: 'Something went wrong',
    message: describeFailure(error, 'Your saved jobs are safe.'),
  };
}
