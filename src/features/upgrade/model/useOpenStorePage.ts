import {Linking, Platform} from 'react-native';
import {type Action, useAction} from '@/shared/ui/useAction';

const STORE_URLS =
  Platform.OS === 'ios'
    ? {
        subscriptions: 'https://apps.apple.com/account/subscriptions',
        terms:
          'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
      }
    : {
        subscriptions: 'https://play.google.com/store/account/subscriptions',
        terms: 'https://play.google.com/about/play-terms/',
      };

export function useOpenStorePage(page: keyof typeof STORE_URLS): Action {
  return useAction(
    () => Linking.openURL(STORE_URLS[page]),
    'The page did not open.',
  );
}
