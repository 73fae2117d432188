import type {ReactElement} from 'react';
import {useSetting} from '@/entities/settings/model/settings';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {Section} from '@/shared/ui/Section';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {useUpdateSettings} from '../model/useUpdateSettings';

export function PreferencesSection(): ReactElement {
  const updateSettings = useUpdateSettings();
  const distanceUnit = useSetting('distanceUnit');
  const textSize = useSetting('textSize');
  const alwaysOpenNewJob = useSetting('alwaysOpenNewJob');

  return (
    <Section title="Preferences">
      <ChoiceField
        label="Units"
        optionLabels={{mi: 'Miles', km: 'Kilometres'}}
        value={distanceUnit}
        onChange={value => updateSettings({distanceUnit: value})}
      />
      <ChoiceField
        label="Text size"
        optionLabels={{
          standard: 'Standard',
          large: 'Large',
          largest: 'Largest',
        }}
        value={textSize}
        onChange={value => updateSettings({textSize: value})}
      />
      <SwitchRow
        title="Always open on New Job"
        subtitle="Otherwise Platebook opens on your jobs"
        isOn={alwaysOpenNewJob}
        onChange={value => updateSettings({alwaysOpenNewJob: value})}
      />
    </Section>
  );
}
