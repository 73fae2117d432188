import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Chip} from '@/components/ui/Chip';
import {type JobStatus, STATUS_LABELS} from '@/entities/job/model/status';
import {getKeys} from '@/shared/lib/object';

interface StatusFilterProps {
  status: JobStatus | null;
  onChange(status: JobStatus | null): void;
}

export function StatusFilter({
  status,
  onChange,
}: StatusFilterProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Status">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-2">
        {[null, ...getKeys(STATUS_LABELS)].map(option => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? STATUS_LABELS[option] : 'All'}
            isSelected={option === status}
            onPress={() => onChange(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
