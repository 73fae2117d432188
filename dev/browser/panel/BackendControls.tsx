import type {ReactElement} from 'react';
import {formatRegistration} from '@contract/registration';
import {FAKE_VEHICLES, OUTAGE_REG} from '../../../test/fakes/fakeRegistry';
import type {Conditions} from '../../fakes/conditions';
import {SERVER_URL} from '../services/serverServices';
import {ConditionSelect} from './ConditionControls';

const SCENARIOS = [
  ...FAKE_VEHICLES,
  {reg: OUTAGE_REG, scenario: 'Registry outage'},
];

export function BackendControls({
  conditions,
}: {
  conditions: Conditions;
}): ReactElement {
  return (
    <fieldset>
      <legend>{SERVER_URL ? 'Server' : 'In-memory backend'}</legend>
      {!SERVER_URL && (
        <ConditionSelect
          conditions={conditions}
          name="backendBehavior"
          label="Responses"
          options={['normal', 'slow', 'failing', 'notFound']}
        />
      )}
      <details>
        <summary>Values to try</summary>
        <ul>
          {SCENARIOS.map(({reg, scenario}) => (
            <li key={reg}>{`${formatRegistration(reg)}: ${scenario}`}</li>
          ))}
          <li>Any other plate: not found</li>
          <li>Addresses: “ashgrove”, “leeds”, “LS1”</li>
        </ul>
      </details>
    </fieldset>
  );
}
