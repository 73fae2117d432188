import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {formatPence} from '@/shared/lib/money';
import {formatCount} from '@/shared/lib/text';
import {FigureTile} from '@/shared/ui/FigureTile';
import {RECENT_DAY_COUNT, useUnpaidJobs} from '../model/payslipQueries';

export function UnpaidTile(): ReactElement {
  const navigation = useNavigation();
  const {data: unpaid} = useUnpaidJobs('recent');
  return (
    <FigureTile
      label="Not paid yet"
      figure={unpaid && formatPence(unpaid.owedPence)}
      caption={
        unpaid
          ? `${formatCount(unpaid.jobs.length, 'job')} in ${RECENT_DAY_COUNT} days`
          : 'Delivered jobs'
      }
      onPress={() => navigation.navigate('UnpaidJobs')}
    />
  );
}
