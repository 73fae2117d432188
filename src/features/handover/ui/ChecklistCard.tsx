import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Chip} from '@/components/ui/Chip';
import {
  CONDITION_LABELS,
  ITEM_LABELS,
  KEY_COUNT_LABELS,
} from '@/entities/handover/model/handover';
import {getKeys} from '@/shared/lib/object';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {Field} from '@/shared/ui/form/Field';
import {type RecordProps, useChangeHandover} from '../model/useChangeHandover';

export function ChecklistCard(props: RecordProps): ReactElement {
  const record = props.evidence.handover[props.stop];
  const {changeRecord} = useChangeHandover(props);

  return (
    <Card className="gap-3">
      <ChoiceField
        label="Keys"
        optionLabels={KEY_COUNT_LABELS}
        value={record.keyCount}
        onChange={count =>
          changeRecord(({keyCount}) => ({
            keyCount: keyCount === count ? null : count,
          }))
        }
      />
      <CheckboxField
        label="With the vehicle"
        optionLabels={ITEM_LABELS}
        values={record.items}
        onToggle={item =>
          changeRecord(({items}) => ({items: toggleValue(items, item)}))
        }
      />
      <CheckboxField
        label="Conditions"
        optionLabels={CONDITION_LABELS}
        values={record.conditions}
        onToggle={condition =>
          changeRecord(({conditions}) => ({
            conditions: toggleValue(conditions, condition),
          }))
        }
      />
    </Card>
  );
}

interface CheckboxFieldProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  values: readonly Value[];
  onToggle(value: Value): void;
}

function CheckboxField<Value extends string>({
  label,
  optionLabels,
  values,
  onToggle,
}: CheckboxFieldProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <View
        role="group"
        aria-label={label}
        className="flex-row flex-wrap gap-x-2">
        {getKeys(optionLabels).map(option => (
          <Chip
            key={option}
            role="checkbox"
            label={optionLabels[option]}
            isSelected={values.includes(option)}
            onPress={() => onToggle(option)}
          />
        ))}
      </View>
    </Field>
  );
}

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
