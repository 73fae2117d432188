import type {ReactElement} from 'react';
import {SpeakButton} from '@/entities/dictation/ui/SpeakButton';
import {readSpokenLeg} from '@/entities/reading/model/speech/leg/readSpokenLeg';
import {useSetting} from '@/entities/settings/model/settings';
import {fillLegForm} from '../model/fillLegForm';
import type {LegForm} from '../model/legForm';

export function SpeakLegButton({form}: {form: LegForm}): ReactElement {
  const distanceUnit = useSetting('distanceUnit');
  return (
    <SpeakButton
      title="Speak a Leg"
      example="train from Leeds to York, twelve pounds forty"
      mainFields={['mode', 'fromText', 'toText', 'costPence', 'distanceMiles']}
      readTranscript={readSpokenLeg}
      onAccept={acceptance => fillLegForm(form, acceptance, distanceUnit)}
    />
  );
}
