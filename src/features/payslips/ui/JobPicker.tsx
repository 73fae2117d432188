import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import type {
  ConfirmedPayslip,
  PayslipLine,
} from '@/entities/payslip/model/payslip';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {QueryView} from '@/shared/ui/QueryView';
import {SearchInput} from '@/shared/ui/SearchInput';
import {Section} from '@/shared/ui/Section';
import {searchJobs, suggestJobs} from '../model/jobChoices';
import {JobPayRow} from './JobPayRow';

interface JobPickerProps {
  payslip: ConfirmedPayslip;
  line: PayslipLine;
  jobId: string | null;
  onChange(jobId: string | null): void;
}

export function JobPicker({
  payslip,
  line,
  jobId,
  onChange,
}: JobPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const jobsQuery = useDatabaseQuery(
    ['jobChoices', line.id, searchText],
    database =>
      searchText.trim() === ''
        ? suggestJobs(database, payslip, line)
        : searchJobs(database, searchText),
  );
  return (
    <Section title="Which job does it pay?">
      <SearchInput
        label="Search all jobs"
        placeholder="Registration or job number"
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView query={jobsQuery}>
        {jobs => (
          <View role="radiogroup" aria-label="Job" className="gap-3">
            {jobs.length === 0 && (
              <Text color="muted">
                No job fits. Search for part of a registration or job number.
              </Text>
            )}
            {jobs.map(job => (
              <RadioRow
                key={job.id}
                isSelected={job.id === jobId}
                onPress={() => onChange(job.id)}>
                <JobPayRow job={job} referenceDate={payslip.period.end} />
                {job.route !== '' && (
                  <Text variant="caption" color="muted">
                    {job.route}
                  </Text>
                )}
              </RadioRow>
            ))}
            {line.kind !== 'manual' && (
              <RadioRow
                isSelected={jobId === null}
                onPress={() => onChange(null)}>
                <Text variant="item">No job in my log</Text>
              </RadioRow>
            )}
          </View>
        )}
      </QueryView>
    </Section>
  );
}

interface RadioRowProps {
  isSelected: boolean;
  children: ReactNode;
  onPress(): void;
}

function RadioRow({
  isSelected,
  children,
  onPress,
}: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className="min-h-12 flex-row items-center gap-3"
      onPress={onPress}>
      <Icon
        as={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'muted'}
      />
      <View className="flex-1">{children}</View>
    </Pressable>
  );
}
