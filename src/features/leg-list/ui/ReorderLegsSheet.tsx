import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {describeLegRoute, type Leg} from '@/entities/leg/model/leg';
import {reorderLegs} from '@/entities/leg/model/legRepository';
import {LEG_MODE_ICONS} from '@/entities/leg/ui/legModeIcons';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import {useAction} from '@/shared/ui/useAction';

interface ReorderLegsSheetProps {
  legs: readonly Leg[];
  onClose(): void;
}

/** Uses buttons rather than dragging, which is unreliable with gloves and with a screen reader. */
export function ReorderLegsSheet({
  legs,
  onClose,
}: ReorderLegsSheetProps): ReactElement {
  const database = useDatabase();
  const moveLeg = useAction((legId: string, targetIndex: number) => {
    const legIds = legs.map(leg => leg.id).filter(id => id !== legId);
    legIds.splice(targetIndex, 0, legId);
    return reorderLegs(database, legIds);
  }, 'The order was not changed.');

  return (
    <Sheet
      title="Reorder Legs"
      footer={<Button label="Done" className="grow" onPress={onClose} />}
      onClose={onClose}>
      {legs.map((leg, index) => {
        const route = describeLegRoute(leg);
        return (
          <ListRow
            key={leg.id}
            icon={LEG_MODE_ICONS[leg.mode]}
            title={route}
            value={
              <View className="flex-row">
                <IconButton
                  icon={ArrowUp}
                  label={`Move ${route} up`}
                  isDisabled={index === 0}
                  onPress={() => moveLeg.run(leg.id, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={`Move ${route} down`}
                  isDisabled={index === legs.length - 1}
                  onPress={() => moveLeg.run(leg.id, index + 1)}
                />
              </View>
            }
          />
        );
      })}
    </Sheet>
  );
}
