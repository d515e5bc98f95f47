import NativePicker from '@react-native-community/datetimepicker';
import {useTheme} from '@rneui/themed';
import {clamp} from 'date-fns/clamp';
import {maxTime} from 'date-fns/constants';
import {useState, type ReactNode} from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  TouchableOpacity,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {DateTimePickerProps} from '../../types/services';

type BarButtonProps = {title: string; onPress(): void};

function BarButton({title, onPress}: BarButtonProps): ReactNode {
  const {colors} = useTheme().theme;
  return (
    <TouchableOpacity
      accessibilityRole="button"
      style={styles.button}
      onPress={onPress}>
      <Text style={[styles.label, {color: colors.primaryText}]}>{title}</Text>
    </TouchableOpacity>
  );
}

/** iOS has a picker but no dialog for it, so this adds Cancel and Done. */
export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const {colors} = useTheme().theme;
  const insets = useSafeAreaInsets();
  // iOS shows the nearest allowed date without reporting it as a change.
  const [chosen, setChosen] = useState(() =>
    clamp(value, {start: minimumDate ?? value, end: maximumDate ?? maxTime}),
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View
        style={[styles.fill, {backgroundColor: colors.scrim}]}
        collapsable={false}
        onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} style={styles.fill} onPress={onCancel} />
        <View
          style={[
            styles.sheet,
            {backgroundColor: colors.card, paddingBottom: insets.bottom},
          ]}>
          <Text
            accessibilityRole="header"
            style={[styles.label, {color: colors.text}]}>
            {title}
          </Text>
          <NativePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={chosen}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.primaryText}
            onValueChange={(_event, picked) => setChosen(picked)}
          />
          <View style={styles.buttons}>
            <BarButton title="Cancel" onPress={onCancel} />
            <BarButton title="Done" onPress={() => onPick(chosen)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  sheet: {
    alignItems: 'center',
    paddingTop: 15,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  buttons: {flexDirection: 'row'},
  button: {flex: 1, minHeight: 48, justifyContent: 'center'},
  label: {fontSize: 17, fontWeight: '600', textAlign: 'center'},
});
