import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {Button, type ButtonVariant} from '@/components/ui/Button';
import type {Job} from '@/entities/job/model/job';
import type {JobStatus, TimedStatus} from '@/entities/job/model/status';
import {useStatusTransition} from '../model/useStatusTransition';

interface NextStep {
  status: TimedStatus;
  label: string;
  icon: LucideIcon;
  variant: ButtonVariant;
}

const NEXT_STEPS: Partial<Record<JobStatus, NextStep>> = {
  draft: {
    status: 'in_progress',
    label: 'Start',
    icon: Play,
    variant: 'primary',
  },
  in_progress: {
    status: 'collected',
    label: 'Collected',
    icon: KeyRound,
    variant: 'primary',
  },
  collected: {
    status: 'delivered',
    label: 'Delivered',
    icon: Check,
    variant: 'success',
  },
};

export function NextStatusButton({job}: {job: Job}): ReactElement | null {
  const transition = useStatusTransition(job);
  const nextStep = NEXT_STEPS[job.status];
  if (!nextStep) {
    return null;
  }
  const {status, ...buttonProps} = nextStep;
  return (
    <Button
      {...buttonProps}
      isDisabled={transition.isRunning}
      className="grow-[100]"
      onPress={() => transition.run(status)}
    />
  );
}
