import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import type {Acceptance} from '@/entities/reading/model/acceptance';
import type {Reading} from '@/entities/reading/model/candidate';
import {useDisclosure} from '@/shared/ui/useDisclosure';
import {useSpokenReading} from '../model/useSpokenReading';
import {SpeakSheet, type SpeakSheetProps} from './SpeakSheet';

interface SpeakButtonProps extends Omit<SpeakSheetProps, 'spokenReading'> {
  readTranscript(transcript: string): Reading;
}

/** Opens a sheet that listens to a whole form and lists what it understands. */
export function SpeakButton({
  readTranscript,
  onAccept,
  ...sheetProps
}: SpeakButtonProps): ReactElement {
  const sheet = useDisclosure();
  const spokenReading = useSpokenReading(readTranscript);

  function openSheet(): void {
    spokenReading.startListening({});
    sheet.open();
  }

  function closeSheet(acceptance: Acceptance): void {
    spokenReading.dictation.reset();
    sheet.close();
    onAccept(acceptance);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={Mic}
        label="Speak"
        className="grow"
        onPress={openSheet}
      />
      {sheet.isOpen && (
        <SpeakSheet
          {...sheetProps}
          spokenReading={spokenReading}
          onAccept={closeSheet}
        />
      )}
    </>
  );
}
