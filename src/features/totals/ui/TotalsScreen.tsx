import {type ReactElement, useState} from 'react';
import {Text} from '@/components/ui/Text';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {useToday} from '@/shared/lib/useNow';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {getPeriod} from '../model/period';
import {loadPeriodTotals} from '../model/periodTotals';
import {ExportButtons} from './ExportButtons';
import {ModesSection} from './ModesSection';
import {PeriodPicker} from './PeriodPicker';
import {TotalsCard} from './TotalsCard';
import {WeekChart} from './WeekChart';

export function TotalsScreen(): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod('week', today));
  const query = useDatabaseQuery(['periodTotals', period], database =>
    loadPeriodTotals(database, period),
  );
  return (
    <Screen title="Totals" dismissButton="back">
      <ScrollBody
        footer={
          <ExportButtons
            period={period}
            isClaimEmpty={query.data?.totals.costPenceByPayer.claim === 0}
          />
        }>
        <PeriodPicker period={period} onChange={setPeriod} />
        <QueryView query={query}>
          {({totals, weeks}) => (
            <>
              <TotalsCard totals={totals} />
              {weeks.some(week => week.balancePence !== 0) && (
                <WeekChart weeks={weeks} period={period} />
              )}
              <ModesSection modes={totals.modes} />
              <Text variant="caption" color="muted" className="text-center">
                These are sums of what you logged, before any tax.
              </Text>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
