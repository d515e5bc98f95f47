import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {Input, type InputProps} from '@rneui/themed';
import {useContext, useRef, useState, type JSX, type ReactNode} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {SheetContext} from '../../context/SheetContext';
import {fonts, sizes} from '../../context/theme';
import {Icon, type IconName} from '../Icon';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {useFormField} from './useFormField';
import {useInputBox} from './useInputBox';

type Props = FieldProps &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> & {
    icon?: IconName;
    /** Shown inside the box, after the text: a unit or an icon button. */
    accessory?: JSX.Element;
  };

export function TextField({
  name,
  label,
  hint,
  icon,
  accessory,
  ...inputProps
}: Props): ReactNode {
  const input = useRef<TextInput & InputProps>(null);
  const {value, error, setValue, markLeft} = useFormField<string>(name, () =>
    input.current?.focus(),
  );
  const [isActive, setIsActive] = useState(false);
  const box = useInputBox({hasError: !!error, isActive});
  const isInSheet = useContext(SheetContext) !== null;

  function leave(): void {
    setIsActive(false);
    // Passing through an empty field is not yet a mistake.
    if (value !== '') {
      markLeft();
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        ref={input}
        InputComponent={isInSheet ? BottomSheetTextInput : TextInput}
        aria-label={label}
        accessibilityHint={error ?? hint}
        returnKeyType="done"
        {...inputProps}
        value={value}
        onChangeText={setValue}
        onFocus={() => setIsActive(true)}
        onBlur={leave}
        leftIcon={icon && <Icon name={icon} size={20} />}
        rightIcon={accessory}
        renderErrorMessage={false}
        containerStyle={styles.container}
        inputContainerStyle={box}
        inputStyle={styles.input}
        leftIconContainerStyle={styles.side}
        rightIconContainerStyle={styles.side}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: 0},
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  side: {height: 'auto', marginVertical: 0, paddingRight: 0},
});
