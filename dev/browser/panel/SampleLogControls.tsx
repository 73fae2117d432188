import {type ReactElement, useTransition} from 'react';
import type {SampleLogOptions} from '../../sampleData/sampleLog';

const SAMPLE_LOGS: Record<string, SampleLogOptions> = {
  'Load a week of work': {jobCount: 12, photosPerJob: 6, hasPayslips: true},
  'Load five years of work': {
    jobCount: 4000,
    photosPerJob: 15,
    hasPayslips: true,
  },
};

export function SampleLogControls(): ReactElement {
  const [isLoading, startLoading] = useTransition();
  return (
    <fieldset disabled={isLoading}>
      <legend>Sample log</legend>
      {Object.entries(SAMPLE_LOGS).map(([label, options]) => (
        <button
          key={label}
          onClick={() =>
            startLoading(() => platebookDev.loadSampleLog(options))
          }>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
