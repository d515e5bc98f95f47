import {useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useInputBox} from '../../components/form/useInputBox';
import {Icon} from '../../components/Icon';
import {fonts, sizes} from '../../context/theme';
import {useColors} from '../../context/ThemeContext';

type Props = {label: string; value: string; onChange(text: string): void};

export function SearchBox({label, value, onChange}: Props): ReactNode {
  const colors = useColors();
  const [isActive, setIsActive] = useState(false);
  const box = useInputBox({hasError: false, isActive});
  return (
    <View style={box}>
      <Icon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder="Search"
        placeholderTextColor={colors.secondaryText}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsActive(true)}
        onBlur={() => setIsActive(false)}
        style={[styles.input, {color: colors.text}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
