import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  getLocationAddress,
  type SavedLocation,
} from '@/entities/address/model/savedLocation';
import {useSavedLocations} from '@/entities/address/model/useSavedLocations';
import {STOP_LABELS} from '@/entities/job/model/job';
import type {ScreenProps} from '@/shared/lib/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {LocationList} from './LocationList';

/** Returns a Saved Location to the job form. */
export function LocationPickerScreen({
  navigation,
  route,
}: ScreenProps<'LocationPicker'>): ReactElement {
  const {stop} = route.params;
  const locationsQuery = useSavedLocations();
  const insets = useSafeAreaInsets();

  function pickLocation(location: SavedLocation): void {
    navigation.popTo(
      'JobForm',
      {pickedAddress: {stop, address: getLocationAddress(location)}},
      {merge: true},
    );
  }

  return (
    <Screen title={`Choose ${STOP_LABELS[stop]}`} dismissButton="back">
      <View className="flex-1" style={{marginBottom: insets.bottom}}>
        <QueryView query={locationsQuery}>
          {locations => (
            <LocationList
              locations={locations}
              onSelect={pickLocation}
              onAdd={() => navigation.navigate('LocationEditor', {stop})}
            />
          )}
        </QueryView>
      </View>
    </Screen>
  );
}
