import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {getErrorMessage} from '@/shared/lib/errors';
import type {Services} from '@/shared/services/services';
import {
  runServiceCheck,
  type TitledServiceCheck,
} from '../serviceChecks/serviceCheck';

interface ServiceCheckCardProps {
  checks: readonly TitledServiceCheck[];
  services: Services;
}

export function ServiceCheckCard({
  checks,
  services,
}: ServiceCheckCardProps): ReactElement {
  const [runningTitle, setRunningTitle] = useState<string | null>(null);
  const [passedCount, setPassedCount] = useState(0);
  const [failures, setFailures] = useState<string[]>([]);

  async function runChecks(): Promise<void> {
    setPassedCount(0);
    setFailures([]);
    for (const {title, check} of checks) {
      setRunningTitle(title);
      try {
        await runServiceCheck(check, services);
        setPassedCount(count => count + 1);
      } catch (error) {
        const failure = `${title}: ${getErrorMessage(error)}`;
        setFailures(previousFailures => [...previousFailures, failure]);
      }
    }
    setRunningTitle(null);
  }

  return (
    <Card className="gap-2">
      <Text variant="title">Service checks</Text>
      <Text>{`${passedCount} of ${checks.length} passed`}</Text>
      {runningTitle !== null && (
        <Text color="muted">{`Running: ${runningTitle}`}</Text>
      )}
      {failures.map(failure => (
        <Text key={failure} color="danger" selectable>
          {failure}
        </Text>
      ))}
      <Button
        label="Run the checks"
        variant="tinted"
        isDisabled={runningTitle !== null}
        onPress={runChecks}
      />
    </Card>
  );
}
