import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import type {SpokenReading} from '../model/useSpokenReading';
import {ListeningIndicator} from './ListeningIndicator';

/** Keeps a long transcript from pushing the candidates off the screen. */
const MAX_VISIBLE_LENGTH = 120;

interface TranscriptPanelProps {
  spokenReading: SpokenReading;
  example: string;
}

/** The latest words heard, with the button that stops or restarts the microphone. */
export function TranscriptPanel({
  spokenReading: {dictation, transcript, reading, startListening},
  example,
}: TranscriptPanelProps): ReactElement {
  const hasTranscript = transcript !== '';
  const visibleTranscript =
    transcript.length > MAX_VISIBLE_LENGTH
      ? `…${transcript.slice(-MAX_VISIBLE_LENGTH)}`
      : transcript;

  return (
    <View className="rounded-2xl bg-primary-tint px-4 pb-4 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {dictation.status === 'idle' ? (
          <>
            <Text variant="item" color="muted">
              {hasTranscript ? 'You said' : 'Not listening'}
            </Text>
            <Button
              variant="link"
              icon={Mic}
              label={hasTranscript ? 'Say more' : 'Try again'}
              onPress={() => startListening(reading)}
            />
          </>
        ) : (
          <>
            <ListeningIndicator status={dictation.status} />
            <Button
              variant="link"
              icon={CircleStop}
              label="Stop"
              onPress={dictation.stop}
            />
          </>
        )}
      </View>
      <Text color={hasTranscript ? 'foreground' : 'muted'}>
        {hasTranscript ? visibleTranscript : `Try “${example}”`}
      </Text>
    </View>
  );
}
