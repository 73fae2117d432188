import type {ReactElement} from 'react';
import type {Conditions} from '../../fakes/conditions';

interface ConditionControlProps<Name extends keyof Conditions> {
  conditions: Conditions;
  name: Name;
  label: string;
}

export function ConditionCheckbox({
  conditions,
  name,
  label,
}: ConditionControlProps<
  Extract<keyof Conditions, `is${string}`>
>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={conditions[name]}
        onChange={event =>
          platebookDev.setConditions({[name]: event.target.checked})
        }
      />
    </label>
  );
}

export function ConditionSelect<
  Name extends 'storeBehavior' | 'backendBehavior',
>({
  conditions,
  name,
  label,
  options,
}: ConditionControlProps<Name> & {options: Conditions[Name][]}): ReactElement {
  return (
    <label>
      {label}
      <select
        value={conditions[name]}
        onChange={event =>
          platebookDev.setConditions({[name]: event.target.value})
        }>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
