import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {getWeekRange} from '@/shared/lib/dateRange';
import {formatPence} from '@/shared/lib/money';
import {formatCount} from '@/shared/lib/text';
import {useToday} from '@/shared/lib/useNow';
import {FigureTile} from '@/shared/ui/FigureTile';
import {computeTotals} from '../model/totals';
import {loadWeeklyAmounts} from '../model/weeklyAmounts';

export function WeekTotalTile(): ReactElement {
  const navigation = useNavigation();
  const week = getWeekRange(useToday());
  const {data: totals} = useDatabaseQuery(['weekTotals', week], database =>
    loadWeeklyAmounts(database, week).then(computeTotals),
  );
  return (
    <FigureTile
      label="Totals"
      figure={totals && formatPence(totals.balancePence)}
      caption={
        totals
          ? `${formatCount(totals.jobCount, 'job')} this week, after travel`
          : 'This week, after travel'
      }
      onPress={() => navigation.navigate('Totals')}
    />
  );
}
