import ReceiptPoundSterling from 'lucide-react-native/icons/receipt-pound-sterling';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {
  describeLegRoute,
  type Leg,
  LEG_MODE_LABELS,
} from '@/entities/leg/model/leg';
import {LEG_MODE_ICONS} from '@/entities/leg/ui/legModeIcons';
import {useSetting} from '@/entities/settings/model/settings';
import {formatDistance} from '@/shared/lib/distance';
import {formatPence} from '@/shared/lib/money';
import {formatRelativeDate} from '@/shared/lib/plainDate';
import {joinNonEmpty} from '@/shared/lib/text';
import {useToday} from '@/shared/lib/useNow';
import {ListRow} from '@/shared/ui/ListRow';

interface LegRowProps {
  leg: Leg;
  onPress(): void;
}

export function LegRow({leg, onPress}: LegRowProps): ReactElement {
  const distanceUnit = useSetting('distanceUnit');
  const today = useToday();
  const distanceText =
    leg.distanceMiles !== null &&
    formatDistance(leg.distanceMiles, distanceUnit);

  return (
    <ListRow
      icon={LEG_MODE_ICONS[leg.mode]}
      title={describeLegRoute(leg)}
      subtitle={joinNonEmpty(
        [
          LEG_MODE_LABELS[leg.mode],
          formatRelativeDate(leg.date, today),
          distanceText,
        ],
        ' · ',
      )}
      value={
        <View className="flex-row items-center gap-1.5">
          {leg.receiptPath !== null && (
            <View role="img" aria-label="Has a receipt">
              <Icon as={ReceiptPoundSterling} color="muted" size={18} />
            </View>
          )}
          <Text>{formatPence(leg.costPence)}</Text>
        </View>
      }
      onPress={onPress}
    />
  );
}
