import {useNavigation} from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {Button} from '@/components/ui/Button';
import type {Stop} from '@/entities/job/model/job';
import {type JobForm, parseAddressInput} from '../model/jobFormValues';

interface SaveLocationButtonProps {
  form: JobForm;
  stop: Stop;
}

/** Offers to add the stop's address to Saved Locations, unless it is empty or came from there. */
export function SaveLocationButton({
  form,
  stop,
}: SaveLocationButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const isVisible = useWatch({
    control: form.control,
    name: stop,
    compute: ({text, selected}) =>
      selected ? selected.savedLocationId === null : text.trim() !== '',
  });

  async function openLocationEditor(): Promise<void> {
    const isValid = await form.trigger(`${stop}.text`);
    const address = isValid ? parseAddressInput(form.getValues(stop)) : null;
    if (address) {
      navigation.navigate('LocationEditor', {address, stop});
    }
  }

  return isVisible ? (
    <Button
      variant="link"
      icon={BookmarkPlus}
      label="Keep as a Saved Location"
      className="-my-2 self-start"
      onPress={openLocationEditor}
    />
  ) : null;
}
