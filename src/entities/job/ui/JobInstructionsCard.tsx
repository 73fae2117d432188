import {type ReactElement, useState} from 'react';
import {Card} from '@/components/ui/Card';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {Job} from '../model/job';

const COLLAPSED_LINE_COUNT = 4;

/** What the driver needs at the gate. Renders nothing for a job without an authorisation code or notes. */
export function JobInstructionsCard({
  job: {authCode, notes},
}: {
  job: Job;
}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (authCode === '' && notes === '') {
    return null;
  }
  return (
    <Card role="group" aria-label="Instructions" className="gap-2">
      <ValueRow label="Authorisation code" value={authCode} />
      {notes !== '' && (
        <Pressable
          aria-expanded={isExpanded}
          className="min-h-12"
          onPress={() => setIsExpanded(!isExpanded)}>
          <Text color="muted">Notes</Text>
          <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
            {notes}
          </Text>
        </Pressable>
      )}
    </Card>
  );
}
