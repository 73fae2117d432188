import type {ReactElement} from 'react';
import {formatNumber} from '@/shared/lib/decimal';
import {formatPence} from '@/shared/lib/money';
import {FigureCard} from '@/shared/ui/FigureCard';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {Totals} from '../model/totals';

export function TotalsCard({totals}: {totals: Totals}): ReactElement {
  const {driver, claim, company} = totals.costPenceByPayer;
  return (
    <FigureCard
      label="Left after travel"
      figure={formatPence(totals.balancePence)}>
      <ValueRow label="Jobs" value={formatNumber(totals.jobCount)} />
      {totals.jobWithoutFeeCount > 0 && (
        <ValueRow
          label="With no fee logged"
          value={formatNumber(totals.jobWithoutFeeCount)}
        />
      )}
      <ValueRow label="Fees and extras" value={formatPence(totals.feePence)} />
      <ValueRow label="Your own travel" value={formatPence(-driver)} />
      <ValueRow label="To claim back" value={formatPence(claim)} />
      {company > 0 && (
        <ValueRow label="On the company card" value={formatPence(company)} />
      )}
    </FigureCard>
  );
}
