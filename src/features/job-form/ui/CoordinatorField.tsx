import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/ui/Text';
import {findSimilarNames} from '@/entities/dictation/model/similarNames';
import {DictationField} from '@/entities/dictation/ui/DictationField';
import {useAutofillWarning} from '@/entities/reading/model/autofill';
import {ChipRow} from '@/shared/ui/ChipRow';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import type {JobForm} from '../model/jobFormValues';
import {RecentNameChips} from './RecentNameChips';

interface CoordinatorFieldProps {
  form: JobForm;
  recentNames: readonly string[];
}

export function CoordinatorField({
  form,
  recentNames,
}: CoordinatorFieldProps): ReactElement {
  const warning = useAutofillWarning(form, 'coordinatorName');
  return (
    <DictationField
      form={form}
      name="coordinatorName"
      nextName="tradePlate"
      label="Coordinator name"
      kind="name"
      warning={warning}
      renderSuggestions={dictatedName =>
        dictatedName === null ? (
          <RecentNameChips
            form={form}
            name="coordinatorName"
            recentNames={recentNames}
          />
        ) : (
          <SimilarNameChips
            form={form}
            names={findSimilarNames(dictatedName, recentNames)}
          />
        )
      }
    />
  );
}

function SimilarNameChips({
  form,
  names,
}: {
  form: JobForm;
  names: readonly string[];
}): ReactElement | null {
  if (names.length === 0) {
    return null;
  }
  return (
    <View className="gap-1">
      <Text variant="label" color="muted">
        Did you mean
      </Text>
      <ChipRow
        actions={names.map(name => ({
          label: name,
          onPress: () => setFieldValue(form, 'coordinatorName', name),
        }))}
      />
    </View>
  );
}
