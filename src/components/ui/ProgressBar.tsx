import {createProgress} from '@gluestack-ui/core/progress/creator';
import type {ReactElement} from 'react';
import {View} from 'react-native';

const Progress = createProgress({Root: View, FilledTrack: View});

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps): ReactElement {
  return (
    <Progress
      aria-label={label}
      // gluestack sets this attribute, which ARIA does not allow on a progress bar.
      aria-orientation={undefined}
      tabIndex={-1}
      value={fraction * 100}
      className="h-2 overflow-hidden rounded-full bg-neutral-tint">
      <Progress.FilledTrack className="rounded-full bg-primary" />
    </Progress>
  );
}
