import type {ReactElement} from 'react';
import {SpeakButton} from '@/entities/dictation/ui/SpeakButton';
import type {Reading} from '@/entities/reading/model/candidate';
import {readSpokenJob} from '@/entities/reading/model/speech/job/readSpokenJob';
import {getLondonDate} from '@/shared/lib/londonTime';
import {useServices} from '@/shared/services/services';
import {addKnownValues} from '../model/addKnownValues';
import {fillJobForm} from '../model/fillJobForm';
import type {JobForm} from '../model/jobFormValues';
import type {RecentValues} from '../model/recentValues';

interface SpeakJobButtonProps {
  form: JobForm;
  recentValues: RecentValues;
}

export function SpeakJobButton({
  form,
  recentValues,
}: SpeakJobButtonProps): ReactElement {
  const {clock} = useServices();

  function readTranscript(transcript: string): Reading {
    const reading = readSpokenJob(transcript, getLondonDate(clock.now()));
    return addKnownValues(reading, recentValues);
  }

  return (
    <SpeakButton
      title="Speak a Job"
      example="job 44719, reg alpha bravo one two charlie delta echo, from LS1 4AP to M17 1AB"
      mainFields={['jobNumber', 'reg', 'pickupPostcode', 'dropoffPostcode']}
      readTranscript={readTranscript}
      onAccept={acceptance => fillJobForm(form, acceptance)}
    />
  );
}
