import {v4 as createUuid} from 'uuid';
import {createAddress} from '@/entities/address/model/address';
import {
  getLocationAddress,
  type SavedLocation,
} from '@/entities/address/model/savedLocation';
import {
  deleteSavedLocation,
  insertSavedLocation,
  updateSavedLocation,
} from '@/entities/address/model/savedLocationRepository';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import type {ScreenProps} from '@/shared/lib/navigation';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {type EditorForm, useEditorForm} from '@/shared/ui/form/useEditorForm';
import {type Action, useAction} from '@/shared/ui/useAction';
import {
  getNewLocationValues,
  locationFormSchema,
  type LocationFormValues,
  parseLocationForm,
} from './locationForm';

interface LocationEditor {
  editor: EditorForm<LocationFormValues>;
  save: Action;
  remove: Action<[location: SavedLocation]>;
}

export function useLocationEditor({
  navigation,
  route,
}: ScreenProps<'LocationEditor'>): LocationEditor {
  const {location, address = createAddress({}), stop} = route.params;
  const database = useDatabase();
  const editor = useEditorForm<LocationFormValues>(
    locationFormSchema,
    location ?? getNewLocationValues(address),
  );

  async function saveLocation(values: LocationFormValues): Promise<void> {
    const savedLocation = parseLocationForm(
      location?.id ?? createUuid(),
      values,
    );
    await (location
      ? updateSavedLocation(database, savedLocation)
      : insertSavedLocation(database, savedLocation));
    editor.isFinishedRef.current = true;
    if (stop) {
      navigation.popTo(
        'JobForm',
        {pickedAddress: {stop, address: getLocationAddress(savedLocation)}},
        {merge: true},
      );
    } else {
      navigation.goBack();
    }
  }

  async function removeLocation({id, name}: SavedLocation): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Jobs that used this location keep their address.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSavedLocation(database, id);
      editor.isFinishedRef.current = true;
      navigation.goBack();
    }
  }

  return {
    editor,
    save: useAction(
      () => editor.submitForm(saveLocation),
      'The location was not saved.',
    ),
    remove: useAction(removeLocation, 'The location was not deleted.'),
  };
}
