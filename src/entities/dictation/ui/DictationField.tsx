import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement, ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {TextField, type TextFieldProps} from '@/shared/ui/form/TextField';
import {
  type DictationKind,
  useFieldDictation,
} from '../model/useFieldDictation';
import {DictationHint} from './DictationHint';
import {ListeningIndicator} from './ListeningIndicator';

interface DictationFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps<Values>,
  'keyboard' | 'trailing'
> {
  kind: DictationKind;
  /** Shown below the field while it is not listening. `dictatedText` is null unless the text was just dictated. */
  renderSuggestions?(dictatedText: string | null): ReactNode;
}

/** A text field with a microphone. */
export function DictationField<Values extends FieldValues>({
  kind,
  renderSuggestions,
  ...fieldProps
}: DictationFieldProps<Values>): ReactElement {
  const {dictation, dictatedText, start, undo} = useFieldDictation(
    fieldProps,
    kind,
  );
  const {status} = dictation;
  const fieldLabel = fieldProps.label.toLowerCase();

  return (
    <View className="gap-3">
      <TextField
        {...fieldProps}
        keyboard={kind === 'name' ? 'name' : 'sentence'}
        trailing={
          status === 'idle' ? (
            <IconButton
              icon={Mic}
              label={`Dictate ${fieldLabel}`}
              onPress={start}
            />
          ) : (
            <View className="rounded-[11px] bg-primary">
              <IconButton
                icon={CircleStop}
                label="Stop dictating"
                color="on-primary"
                onPress={dictation.stop}
              />
            </View>
          )
        }
      />
      <DictationHint dictation={dictation} />
      {status === 'idle' ? (
        renderSuggestions?.(dictatedText)
      ) : (
        <ListeningIndicator status={status} />
      )}
      {status === 'idle' && dictatedText !== null && (
        <Button
          variant="link"
          icon={Undo2}
          label="Undo"
          accessibilityLabel={`Undo dictated ${fieldLabel}`}
          className="-my-3 self-start"
          onPress={undo}
        />
      )}
    </View>
  );
}
