import {useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useFormat, useServices, useToday} from '../../context/AppContext';
import {fonts} from '../../context/theme';
import {useIsDark} from '../../context/ThemeContext';
import {dateOf, dayAt} from '../../domain/days';
import type {Day} from '../../types/records';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {useFormField} from './useFormField';
import {useInputBox} from './useInputBox';

type Props = FieldProps & {
  earliest?: Day;
  latest?: Day;
  /** For moving another field along with this one. */
  onPicked?(day: Day): void;
};

export function DateField({
  name,
  label,
  hint,
  earliest,
  latest,
  onPicked,
}: Props): ReactNode {
  const {DateTimePicker} = useServices();
  const format = useFormat();
  const today = useToday();
  const isDark = useIsDark();
  const {value, error, setValue} = useFormField<Day>(name);
  const [isPicking, setIsPicking] = useState(false);
  const box = useInputBox({hasError: !!error, isActive: isPicking});

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function pick(date: Date): void {
    const day = dayAt(date.getTime());
    setIsPicking(false);
    setValue(day);
    onPicked?.(day);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={format.fullDay(value)}
        onPress={openPicker}
        style={box}>
        <Icon name="calendar-outline" size={20} />
        <AppText variant="heading" style={styles.day}>
          {format.day(value, today)}
        </AppText>
      </Touchable>
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={label}
          value={dateOf(value)}
          minimumDate={earliest ? dateOf(earliest) : undefined}
          maximumDate={latest ? dateOf(latest) : undefined}
          isDark={isDark}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: {flex: 1, paddingVertical: 8, fontFamily: fonts.regular},
});
