import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {ConditionsStore} from '../../fakes/conditions';
import {BackendControls} from './BackendControls';
import {CameraControls} from './CameraControls';
import {ClockControl} from './ClockControl';
import {ConditionCheckbox, ConditionSelect} from './ConditionControls';
import {MicrophoneControls} from './MicrophoneControls';
import {SampleLogControls} from './SampleLogControls';

const isWideWindow = matchMedia('(min-width: 761px)').matches;

interface PanelProps {
  phoneName: string;
  conditions: ConditionsStore;
}

export function Panel({
  phoneName,
  conditions: conditionsStore,
}: PanelProps): ReactElement {
  const conditions = useStore(conditionsStore);

  return (
    <details id="panel" open={isWideWindow}>
      <summary>Preview controls</summary>
      <fieldset>
        <legend>Device</legend>
        <label>
          Phone
          <select
            value={phoneName}
            onChange={event => location.assign(`?phone=${event.target.value}`)}>
            <option>A</option>
            <option>B</option>
          </select>
        </label>
        <ConditionCheckbox
          conditions={conditions}
          name="isOnline"
          label="Signal"
        />
        <ConditionCheckbox
          conditions={conditions}
          name="isCameraAllowed"
          label="Camera permission"
        />
        <ConditionCheckbox
          conditions={conditions}
          name="isDictationAllowed"
          label="Microphone permission"
        />
        <ConditionCheckbox
          conditions={conditions}
          name="isDiskFull"
          label="Disk full"
        />
        <ClockControl />
      </fieldset>
      <CameraControls />
      <MicrophoneControls conditions={conditions} />
      <fieldset>
        <legend>App store</legend>
        <ConditionCheckbox
          conditions={conditions}
          name="isPro"
          label="Subscribed to Pro"
        />
        <ConditionSelect
          conditions={conditions}
          name="storeBehavior"
          label="Purchase result"
          options={[
            'purchased',
            'pending',
            'cancelled',
            'failed',
            'unavailable',
          ]}
        />
      </fieldset>
      <BackendControls conditions={conditions} />
      <SampleLogControls />
    </details>
  );
}
