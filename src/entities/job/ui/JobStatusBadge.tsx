import type {ReactElement} from 'react';
import {Badge} from '@/components/ui/Badge';
import type {Tone} from '@/components/ui/theme/tokens';
import {type JobStatus, STATUS_LABELS} from '../model/status';

const STATUS_TONES: Record<JobStatus, Tone> = {
  draft: 'neutral',
  in_progress: 'info',
  collected: 'info',
  delivered: 'success',
  cancelled: 'neutral',
};

export function JobStatusBadge({status}: {status: JobStatus}): ReactElement {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
