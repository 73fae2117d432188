import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '@/shared/services/services';
import type {EditorForm} from '@/shared/ui/form/useEditorForm';
import type {JobFormValues} from './jobFormValues';
import {
  clearUnsavedForm,
  type JobFormSnapshot,
  storeUnsavedForm,
} from './unsavedForm';

/** Stores the form on each change, so that it reopens if the app is killed. */
export function useAutosave(
  {form, isFinishedRef}: EditorForm<JobFormValues>,
  snapshot: JobFormSnapshot,
): void {
  const navigation = useNavigation();
  const {keyValueStore} = useServices();

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => {
          if (!isFinishedRef.current) {
            storeUnsavedForm(keyValueStore, {...snapshot, values});
          }
        },
      }),
    [form, isFinishedRef, keyValueStore, snapshot],
  );

  // Covers input that was typed and then removed again, which DiscardGuard does not ask about.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!event.defaultPrevented) {
          clearUnsavedForm(keyValueStore);
        }
      }),
    [navigation, keyValueStore],
  );
}
