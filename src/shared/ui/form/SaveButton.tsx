import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import type {Action} from '../useAction';

/** The full-width main action of an editor's footer. */
export function SaveButton({action}: {action: Action}): ReactElement {
  return (
    <Button
      label="Save"
      className="flex-1"
      isBusy={action.isRunning}
      onPress={action.run}
    />
  );
}
