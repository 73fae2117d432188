import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import type {Acceptance} from '../model/acceptance';

interface AcceptButtonsProps extends Acceptance {
  onAccept(acceptance: Acceptance): void;
}

/** The buttons below a CandidateList, for a row layout. Done accepts only the tapped candidates. */
export function AcceptButtons({
  tapped,
  untapped,
  onAccept,
}: AcceptButtonsProps): ReactElement {
  return (
    <>
      {tapped.length > 0 && (
        <Button
          variant="tinted"
          label="Done"
          className="grow"
          onPress={() => onAccept({tapped, untapped: []})}
        />
      )}
      <Button
        label="Accept all"
        className="grow"
        isDisabled={tapped.length + untapped.length === 0}
        onPress={() => onAccept({tapped, untapped})}
      />
    </>
  );
}
