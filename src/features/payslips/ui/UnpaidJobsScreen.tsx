import {FlashList} from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Pressable} from '@/components/ui/Pressable';
import type {UnpaidJobs} from '@/entities/payslip/model/unpaidJobs';
import {formatNumber} from '@/shared/lib/decimal';
import {formatPence} from '@/shared/lib/money';
import type {ScreenProps} from '@/shared/lib/navigation';
import {useToday} from '@/shared/lib/useNow';
import {CARD_LIST_PROPS} from '@/shared/ui/cardListProps';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FigureCard} from '@/shared/ui/FigureCard';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ValueRow} from '@/shared/ui/ValueRow';
import {
  UNPAID_SCOPE_LABELS,
  type UnpaidScope,
  useUnpaidJobs,
} from '../model/payslipQueries';
import {JobPayRow} from './JobPayRow';
import {PAY_BADGES} from './PaymentRow';

export function UnpaidJobsScreen({
  navigation,
}: ScreenProps<'UnpaidJobs'>): ReactElement {
  const [scope, setScope] = useState<UnpaidScope>('recent');
  const query = useUnpaidJobs(scope);
  const today = useToday();
  return (
    <Screen title="Not Paid Yet" dismissButton="back">
      <View className="px-4 pb-1 pt-3">
        <ChoiceChips
          label="Delivered in"
          optionLabels={UNPAID_SCOPE_LABELS}
          value={scope}
          onChange={setScope}
        />
      </View>
      <QueryView query={query}>
        {unpaid => (
          <FlashList
            data={unpaid.jobs}
            keyExtractor={job => job.id}
            renderItem={({item: job}) => (
              <Pressable
                className="mt-3"
                onPress={() =>
                  navigation.navigate('JobDetail', {jobId: job.id})
                }>
                <Card className="py-2">
                  <JobPayRow
                    job={job}
                    referenceDate={today}
                    trailing={
                      unpaid.notListedJobIds.includes(job.id) && (
                        <Badge {...PAY_BADGES.notListed} />
                      )
                    }
                  />
                </Card>
              </Pressable>
            )}
            {...CARD_LIST_PROPS}
            ListHeaderComponent={<UnpaidSummary unpaid={unpaid} />}
            ListEmptyComponent={
              <EmptyState
                icon={CircleCheck}
                title="Nothing waiting"
                message="A delivered job is listed here until a payslip pays it."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function UnpaidSummary({unpaid}: {unpaid: UnpaidJobs}): ReactElement {
  return (
    <FigureCard label="Still to be paid" figure={formatPence(unpaid.owedPence)}>
      <ValueRow
        label="Delivered jobs"
        value={formatNumber(unpaid.jobs.length)}
      />
      {unpaid.unknownCount > 0 && (
        <ValueRow
          label="Unknown, so not counted"
          value={formatNumber(unpaid.unknownCount)}
        />
      )}
    </FigureCard>
  );
}
