import {useEffect, useRef, useState} from 'react';
import type {FieldPathValue, FieldValues} from 'react-hook-form';
import {readSpokenName} from '@/entities/reading/model/speech/readSpokenName';
import {appendSpokenNotes} from '@/entities/reading/model/speech/spokenNotes';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import type {TextFieldOptions} from '@/shared/ui/form/useTextField';
import {type Dictation, useDictation} from './useDictation';

/** A dictated `name` replaces the field's text. Dictated `notes` are appended to it. */
export type DictationKind = 'name' | 'notes';

interface DictatedChange {
  previousText: string;
  text: string;
}

interface FieldDictation {
  dictation: Dictation;
  /** The field's text, while it is the unedited result of a dictation. */
  dictatedText: string | null;
  start(): void;
  undo(): void;
}

/** Writes each hypothesis into the form, so that saving or leaving keeps what was heard. */
export function useFieldDictation<Values extends FieldValues>(
  {form, name}: TextFieldOptions<Values>,
  kind: DictationKind,
): FieldDictation {
  const dictation = useDictation(kind === 'name' ? 'phrase' : 'continuous');
  const {reset} = dictation;
  const [change, setChange] = useState<DictatedChange | null>(null);
  const expectedTextRef = useRef<string>(null);

  // Any other edit ends the dictation and withdraws Undo, either of which would overwrite it.
  useEffect(
    () =>
      form.subscribe({
        name,
        formState: {values: true},
        callback: () => {
          const expectedText = expectedTextRef.current;
          if (expectedText !== null && form.getValues(name) !== expectedText) {
            expectedTextRef.current = null;
            setChange(null);
            reset();
          }
        },
      }),
    [form, name, reset],
  );

  function setText(text: string): void {
    expectedTextRef.current = text;
    // TypeScript cannot infer from `FieldPathByValue` that the field holds a string.
    setFieldValue(form, name, text as FieldPathValue<Values, typeof name>);
  }

  function start(): void {
    const previousText: string = form.getValues(name);
    expectedTextRef.current = previousText;
    dictation.start(transcript => {
      const text =
        kind === 'name'
          ? (readSpokenName(transcript) ?? previousText)
          : appendSpokenNotes(previousText, transcript);
      setText(text);
      setChange(text === previousText ? null : {previousText, text});
    });
  }

  function undo(): void {
    if (change) {
      reset();
      setText(change.previousText);
      setChange(null);
    }
  }

  return {dictation, dictatedText: change?.text ?? null, start, undo};
}
