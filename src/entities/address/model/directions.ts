import {Linking, Platform} from 'react-native';
import {formatPostalAddress, type PostalAddress} from './address';

/** Passes the address to the phone's maps app. */
export async function openDirections(address: PostalAddress): Promise<void> {
  const destination = encodeURIComponent(formatPostalAddress(address));
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `maps://?daddr=${destination}`
      : `geo:0,0?q=${destination}`,
  );
}
