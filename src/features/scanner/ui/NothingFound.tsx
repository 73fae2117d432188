import type {ReactElement} from 'react';
import {Notice} from '@/shared/ui/Notice';
import type {Scanner} from '../model/useScanner';

export function NothingFound({scanner}: {scanner: Scanner}): ReactElement {
  if (scanner.imagePath !== null) {
    return (
      <Notice
        tone="info"
        title="Nothing found"
        message="The picture needs to be sharp and the right way up."
        action={{label: 'Pick another', onPress: scanner.pickImage}}
      />
    );
  }
  return (
    <Notice
      tone="info"
      title="Nothing found yet"
      message={
        scanner.mode === 'windscreen'
          ? 'Zoom in, wipe the glass and change your angle to lose the glare.'
          : 'Hold the page flat and fill the view. Tap it to focus, or try the torch.'
      }
    />
  );
}
