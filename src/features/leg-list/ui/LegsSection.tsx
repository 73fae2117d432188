import {useNavigation} from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {getLegTotals, type Leg} from '@/entities/leg/model/leg';
import {listLegs} from '@/entities/leg/model/legRepository';
import {useSetting} from '@/entities/settings/model/settings';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {formatDistance} from '@/shared/lib/distance';
import {formatPence} from '@/shared/lib/money';
import {joinNonEmpty} from '@/shared/lib/text';
import {QueryView} from '@/shared/ui/QueryView';
import {Section} from '@/shared/ui/Section';
import {useDisclosure} from '@/shared/ui/useDisclosure';
import {LegRow} from './LegRow';
import {ReorderLegsSheet} from './ReorderLegsSheet';

export function LegsSection({jobId}: {jobId: string}): ReactElement {
  const navigation = useNavigation();
  const legsQuery = useDatabaseQuery(['legs', jobId], database =>
    listLegs(database, jobId),
  );
  const reorderSheet = useDisclosure();

  return (
    <QueryView query={legsQuery}>
      {legs => (
        <Section
          title="Travel Legs"
          hint={legs.length === 0 ? 'Getting there and home' : undefined}
          accessory={legs.length > 0 && <LegTotalsText legs={legs} />}>
          {legs.map(leg => (
            <LegRow
              key={leg.id}
              leg={leg}
              onPress={() => navigation.navigate('LegEditor', {jobId, leg})}
            />
          ))}
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="tinted"
              icon={Plus}
              label="Add leg"
              className="grow"
              onPress={() => navigation.navigate('LegEditor', {jobId})}
            />
            {legs.length > 1 && (
              <Button
                variant="tinted"
                icon={ArrowUpDown}
                label="Reorder"
                className="grow"
                onPress={reorderSheet.open}
              />
            )}
          </View>
          {reorderSheet.isOpen && (
            <ReorderLegsSheet legs={legs} onClose={reorderSheet.close} />
          )}
        </Section>
      )}
    </QueryView>
  );
}

function LegTotalsText({legs}: {legs: readonly Leg[]}): ReactElement {
  const distanceUnit = useSetting('distanceUnit');
  const {costPence, distanceMiles} = getLegTotals(legs);
  return (
    <Text variant="heading">
      {joinNonEmpty(
        [
          distanceMiles > 0 && formatDistance(distanceMiles, distanceUnit),
          formatPence(costPence),
        ],
        ' · ',
      )}
    </Text>
  );
}
