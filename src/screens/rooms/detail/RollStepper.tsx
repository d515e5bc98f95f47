import {useState, type ReactNode} from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import {announce} from '../../../components/announce';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {useInputBox} from '../../../components/form/useInputBox';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {toastFailure} from '../../../components/toast';
import {fonts} from '../../../context/theme';
import {useColors} from '../../../context/ThemeContext';
import {readWholeNumber} from '../../../domain/forms/typedNumbers';
import {LIMITS} from '../../../types/limits';
import {rollsText} from '../../../utils/words';

const NARROWEST_HALF = 120;

type Props = {
  label: string;
  titleFor(rolls: number): string;
  onLog(rolls: number): void;
};

/** An amount to step or type, and the button that logs it. */
export function RollStepper({label, titleFor, onLog}: Props): ReactNode {
  const colors = useColors();
  const flexBasis = NARROWEST_HALF * useWindowDimensions().fontScale;
  const [typed, setTyped] = useState('1');
  const reading = readWholeNumber(typed, 1, LIMITS.rolls);
  const rolls = 'value' in reading ? reading.value : 0;
  // A field that was cleared for retyping is not yet a mistake.
  const problem =
    'problem' in reading && typed !== '' ? reading.problem : undefined;
  const box = useInputBox({hasError: !!problem, isActive: false});

  function step(by: number): void {
    setTyped(String(rolls + by));
    announce(rollsText(rolls + by));
  }

  function log(): void {
    Keyboard.dismiss();
    toastFailure(() => onLog(rolls));
  }

  return (
    <>
      <Row style={styles.pair}>
        <View style={[box, styles.stepper, {flexBasis}]}>
          <IconButton
            icon="minus"
            label={`Fewer ${label.toLowerCase()}`}
            disabled={rolls <= 1}
            onPress={() => step(-1)}
          />
          <TextInput
            aria-label={label}
            accessibilityHint={problem}
            value={typed}
            onChangeText={setTyped}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            style={[styles.amount, {color: colors.text}]}
          />
          <IconButton
            icon="plus"
            label={`More ${label.toLowerCase()}`}
            disabled={rolls === LIMITS.rolls}
            onPress={() => step(1)}
          />
        </View>
        <Button
          title={titleFor(rolls)}
          variant="secondary"
          disabled={rolls === 0}
          onPress={log}
          style={[styles.button, {flexBasis}]}
        />
      </Row>
      {problem && (
        <AppText role="alert" color="out">
          {problem}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: {rowGap: 4},
  stepper: {flexGrow: 1, flexShrink: 1, gap: 0, paddingHorizontal: 0},
  amount: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  button: {flexGrow: 1, flexShrink: 1},
});
