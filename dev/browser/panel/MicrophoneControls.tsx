import type {ReactElement} from 'react';
import type {Conditions} from '../../fakes/conditions';
import {ConditionCheckbox} from './ConditionControls';

const SAMPLE_PHRASES = {
  'Silence, or typed below': '',
  Job: 'job 44719, reg alpha bravo one two charlie delta echo, from LS1 4AP to M17 1AB',
  'Job with a correction':
    'job number J one double oh eight reg Y K seventy two H X D sorry H X B coordinator sarah lloyd',
  Leg: 'train from Leeds to York twelve pounds forty',
  Name: "it's dave o'brien",
  Notes: 'train was cancelled full stop took a taxi instead full stop',
};

export function MicrophoneControls({
  conditions,
}: {
  conditions: Conditions;
}): ReactElement {
  function setPhrase(spokenPhrase: string): void {
    platebookDev.setConditions({spokenPhrase});
  }

  return (
    <fieldset>
      <legend>Microphone</legend>
      <ConditionCheckbox
        conditions={conditions}
        name="isSpeechModelInstalled"
        label="UK English installed"
      />
      <label>
        Sample phrase
        <select
          value={conditions.spokenPhrase}
          onChange={event => setPhrase(event.target.value)}>
          {Object.entries(SAMPLE_PHRASES).map(([label, phrase]) => (
            <option key={label} value={phrase}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        What the microphone hears
        <textarea
          rows={3}
          value={conditions.spokenPhrase}
          onChange={event => setPhrase(event.target.value)}
        />
      </label>
    </fieldset>
  );
}
