import {
  type Settings,
  useSettingsStore,
} from '@/entities/settings/model/settings';
import {showFailureToast} from '@/shared/ui/useAction';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const settingsStore = useSettingsStore();
  return changes => {
    settingsStore
      .updateState(changes)
      .catch(error => showFailureToast(error, 'The setting was not saved.'));
  };
}
