import type {ReactElement} from 'react';
import {PayslipList} from '@/features/payslips/ui/PayslipList';
import {WeekTotalTile} from '@/features/totals/ui/WeekTotalTile';

export function PayslipsScreen(): ReactElement {
  return <PayslipList totalsTile={<WeekTotalTile />} />;
}
