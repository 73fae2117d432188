import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';

/** A fresh install opens on New Job, so that is where a returning driver looks for their log. */
export function RestoreLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      label="New phone? Restore your log"
      className="-my-3"
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
