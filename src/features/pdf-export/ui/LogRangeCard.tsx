import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {getMonthStart} from '@/shared/lib/plainDate';
import {useToday} from '@/shared/lib/useNow';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {DateTimeField} from '@/shared/ui/form/DateTimeField';
import {Field} from '@/shared/ui/form/Field';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {ALL_JOBS, isRangeReversed, type LogRange} from '../model/logRange';

const SCOPE_LABELS = {all: 'All jobs', dates: 'Date range'};

interface LogRangeCardProps {
  range: LogRange;
  onChange(range: LogRange): void;
}

export function LogRangeCard({
  range,
  onChange,
}: LogRangeCardProps): ReactElement {
  const today = useToday();
  const hasDates = range !== ALL_JOBS;
  const datedRange = hasDates ? range : {from: getMonthStart(today), to: today};

  return (
    <Card className="gap-3">
      <ChoiceField
        label="Jobs to include"
        optionLabels={SCOPE_LABELS}
        value={hasDates ? 'dates' : 'all'}
        onChange={scope => onChange(scope === 'all' ? ALL_JOBS : datedRange)}
      />
      {hasDates && (
        <Field
          error={
            isRangeReversed(range)
              ? 'The From date is after the To date.'
              : undefined
          }>
          <FieldRow>
            <DateTimeField
              mode="date"
              label="From"
              value={range.from}
              onChange={from => onChange({...range, from})}
            />
            <DateTimeField
              mode="date"
              label="To"
              value={range.to}
              onChange={to => onChange({...range, to})}
            />
          </FieldRow>
        </Field>
      )}
    </Card>
  );
}
