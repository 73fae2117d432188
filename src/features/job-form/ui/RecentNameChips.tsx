import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {ChipRow} from '@/shared/ui/ChipRow';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import type {JobForm} from '../model/jobFormValues';

const MAX_CHIP_COUNT = 3;

interface RecentNameChipsProps {
  form: JobForm;
  name: 'coordinatorName' | 'clientName';
  recentNames: readonly string[];
}

/** Offers the recent names that contain what has been typed so far. */
export function RecentNameChips({
  form,
  name,
  recentNames,
}: RecentNameChipsProps): ReactElement {
  const typedText = useWatch({control: form.control, name}).trim();
  const actions = recentNames
    .filter(
      recentName =>
        recentName !== typedText &&
        recentName.toLowerCase().includes(typedText.toLowerCase()),
    )
    .slice(0, MAX_CHIP_COUNT)
    .map(recentName => ({
      label: recentName,
      onPress: () => setFieldValue(form, name, recentName),
    }));
  return <ChipRow actions={actions} />;
}
