import {useNavigation} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '@/shared/services/services';
import {showToast} from '@/shared/ui/toast';
import {type Action, useAction} from '@/shared/ui/useAction';
import {markCodeSaved} from './backupCommands';
import {loadOwnCipher} from './restoreCodeStore';
import {useBackupManager} from './useBackupManager';

interface RestoreCodeActions {
  codeQuery: UseQueryResult<string>;
  copyCode: Action<[string]>;
  shareCode: Action<[string]>;
  confirmSaved: Action;
}

export function useRestoreCode(): RestoreCodeActions {
  const navigation = useNavigation();
  const manager = useBackupManager();
  const {clipboard, shareSheet} = useServices();

  return {
    codeQuery: useQuery({
      queryKey: ['restoreCode'],
      queryFn: async () => (await loadOwnCipher(manager.context)).restoreCode,
    }),
    copyCode: useAction(async code => {
      await clipboard.writeText(code);
      showToast({message: 'Restore Code copied'});
    }, 'The code was not copied.'),
    shareCode: useAction(
      code => shareSheet.shareText(`My Platebook Restore Code: ${code}`),
      'The code was not shared.',
    ),
    confirmSaved: useAction(async () => {
      await markCodeSaved(manager);
      navigation.goBack();
    }, 'That was not saved.'),
  };
}
