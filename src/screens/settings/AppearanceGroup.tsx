import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChoiceChips, type Choice} from '../../components/ChoiceChips';
import {Group} from '../../components/Group';
import {useApp, useAppState} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {changeSettings} from '../../store/settingsActions';
import type {Settings} from '../../types/settings';

const CHOICES: Choice<Settings['appearance']>[] = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function AppearanceGroup(): ReactNode {
  const app = useApp();
  const chosen = useAppState(state => state.settings.appearance);
  return (
    <Group title="Appearance">
      <View style={styles.chips}>
        <ChoiceChips
          label="Appearance"
          choices={CHOICES}
          value={chosen}
          onChange={appearance => changeSettings(app, {appearance})}
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  chips: {padding: sizes.padding},
});
