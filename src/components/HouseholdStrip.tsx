import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useHousehold} from '../context/AppContext';
import {detailsOf} from '../domain/household';
import {AppText} from './AppText';
import {usePageMargins} from './usePagePadding';

/** The header of every tab: it names the household on show. */
export function HouseholdStrip(): ReactNode {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {left, right} = usePageMargins();
  const name = useHousehold(household => detailsOf(household).name);
  return (
    <View
      style={[
        styles.strip,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <AppText
        role="heading"
        variant="title"
        color="primaryText"
        numberOfLines={1}
        style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: {marginVertical: 14},
}));
