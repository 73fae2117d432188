import type {ReactElement} from 'react';
import {Text} from '@/components/ui/Text';
import {LEG_MODE_LABELS} from '@/entities/leg/model/leg';
import {LEG_MODE_ICONS} from '@/entities/leg/ui/legModeIcons';
import {sumBy} from '@/shared/lib/array';
import {formatPence} from '@/shared/lib/money';
import {formatCount} from '@/shared/lib/text';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import type {Totals} from '../model/totals';

export function ModesSection({modes}: Pick<Totals, 'modes'>): ReactElement {
  return (
    <Section
      title="All travel by mode"
      accessory={
        <Text variant="heading">
          {formatPence(sumBy(modes, mode => mode.costPence))}
        </Text>
      }>
      {modes.length === 0 && (
        <Text color="muted">
          No travel in this period. Add a leg to a job to see it here.
        </Text>
      )}
      {modes.map(({mode, legCount, costPence}) => (
        <ListRow
          key={mode}
          icon={LEG_MODE_ICONS[mode]}
          title={LEG_MODE_LABELS[mode]}
          subtitle={formatCount(legCount, 'leg')}
          value={<Text variant="item">{formatPence(costPence)}</Text>}
        />
      ))}
    </Section>
  );
}
