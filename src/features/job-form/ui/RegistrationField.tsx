import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from '@/components/ui/theme/ThemeProvider';
import {PLATE_FONT_FAMILY} from '@/components/ui/theme/tokens';
import {useAutofillWarning} from '@/entities/reading/model/autofill';
import {Field} from '@/shared/ui/form/Field';
import {KEYBOARDS} from '@/shared/ui/form/keyboards';
import {useTextField} from '@/shared/ui/form/useTextField';
import {formatRegistration, parseRegistration} from '@contract/registration';
import type {JobForm} from '../model/jobFormValues';
import {ScanFieldButton} from './ScanButtons';

interface RegistrationFieldProps {
  form: JobForm;
  /** Rendered beside the plate, or below it on a narrow screen. */
  children: ReactNode;
}

/** The registration, typed onto a yellow plate. */
export function RegistrationField({
  form,
  children,
}: RegistrationFieldProps): ReactElement {
  const {palette} = useTheme();
  const {inputProps, error} = useTextField({
    form,
    name: 'reg',
    nextName: 'vin',
  });
  const warning = useAutofillWarning(form, 'reg');

  // On blur and not per keystroke, because rewriting the text breaks Android keyboards' composition.
  function formatInput(): void {
    const reg = parseRegistration(inputProps.value);
    if (reg) {
      inputProps.onChangeText(formatRegistration(reg));
    }
  }

  return (
    <Field label="Registration" error={error} warning={warning}>
      <View className="flex-row flex-wrap gap-2">
        <View
          className={`shrink grow-[100] basis-52 flex-row items-center rounded-lg bg-plate ${error ? 'border-2 border-danger' : 'border border-on-plate'}`}>
          <TextInput
            aria-label="Registration"
            placeholder="ENTER REG"
            placeholderTextColor={palette['plate-hint']}
            selectionColor={palette['plate-hint']}
            allowFontScaling={false}
            className="h-14 min-w-0 flex-1 py-0 pl-3 text-on-plate web:outline-none"
            style={styles.plateText}
            {...KEYBOARDS.code}
            {...inputProps}
            onBlur={formatInput}
          />
          <ScanFieldButton field="reg" />
        </View>
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  plateText: {fontFamily: PLATE_FONT_FAMILY, fontSize: 32, letterSpacing: 1},
});
