import {FlashList} from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Pressable} from '@/components/ui/Pressable';
import {matchesAddress} from '@/entities/address/model/matchAddress';
import {
  getLocationAddress,
  type SavedLocation,
} from '@/entities/address/model/savedLocation';
import {SavedLocationRow} from '@/entities/address/ui/SavedLocationRow';
import {CARD_LIST_PROPS} from '@/shared/ui/cardListProps';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FloatingButton} from '@/shared/ui/FloatingButton';
import {SearchInput} from '@/shared/ui/SearchInput';

interface LocationListProps {
  locations: readonly SavedLocation[];
  onSelect(location: SavedLocation): void;
  onAdd(): void;
}

export function LocationList({
  locations,
  onSelect,
  onAdd,
}: LocationListProps): ReactElement {
  const [searchText, setSearchText] = useState('');

  if (locations.length === 0) {
    return (
      <EmptyState
        icon={MapPin}
        title="No saved locations yet"
        message="Keep the auctions, dealers and compounds you visit. One tap then fills the address.">
        <Button icon={Plus} label="Add Location" onPress={onAdd} />
      </EmptyState>
    );
  }

  return (
    <View className="flex-1">
      <View className="px-4 pb-2 pt-4">
        <SearchInput
          label="Search locations"
          placeholder="Name, town or postcode"
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <FlashList
        data={locations.filter(location =>
          matchesAddress(getLocationAddress(location), searchText),
        )}
        keyExtractor={location => location.id}
        renderItem={({item}) => (
          <Pressable className="mb-3" onPress={() => onSelect(item)}>
            <Card className="py-3">
              <SavedLocationRow location={item} />
            </Card>
          </Pressable>
        )}
        {...CARD_LIST_PROPS}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No matching locations"
            message="Try part of a name, town or postcode."
          />
        }
      />
      <FloatingButton label="Add Location" onPress={onAdd} />
    </View>
  );
}
