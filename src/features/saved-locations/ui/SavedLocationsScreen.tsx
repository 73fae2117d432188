import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useSavedLocations} from '@/entities/address/model/useSavedLocations';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {LocationList} from './LocationList';

export function SavedLocationsScreen(): ReactElement {
  const navigation = useNavigation();
  const locationsQuery = useSavedLocations();

  return (
    <Screen title="Saved Locations">
      <QueryView query={locationsQuery}>
        {locations => (
          <LocationList
            locations={locations}
            onSelect={location =>
              navigation.navigate('LocationEditor', {location})
            }
            onAdd={() => navigation.navigate('LocationEditor', {})}
          />
        )}
      </QueryView>
    </Screen>
  );
}
