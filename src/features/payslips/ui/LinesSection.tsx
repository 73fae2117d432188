import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import type {
  ConfirmedPayslip,
  PayslipLine,
} from '@/entities/payslip/model/payslip';
import {Section} from '@/shared/ui/Section';
import {LineRow} from './LineRow';

const PAGE_SIZE = 5;

interface LinesSectionProps {
  title: string;
  hint: string;
  payslip: ConfirmedPayslip;
  lines: readonly PayslipLine[];
}

/** Printed lines without a job. Renders nothing when there are none. */
export function LinesSection({
  title,
  hint,
  payslip,
  lines,
}: LinesSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (lines.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
      {lines.slice(0, visibleCount).map(line => (
        <LineRow
          key={line.id}
          line={line}
          onPress={() => navigation.navigate('PayslipLine', {payslip, line})}
        />
      ))}
      {lines.length > visibleCount && (
        <Button
          variant="link"
          label="Show more"
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </Section>
  );
}
