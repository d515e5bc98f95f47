import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';

export type FieldProps = {
  /** The key of the field's value in the form. */
  name: string;
  label: string;
  hint?: string;
};

type Props = Omit<FieldProps, 'name'> & {error?: string; children: ReactNode};

/** A label above a control, and its error or hint underneath. */
export function FieldFrame({label, hint, error, children}: Props): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {!!error && (
        <AppText role="alert" color="out">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
