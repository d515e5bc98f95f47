import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Logo} from '../../../components/Logo';
import {useFormat, useOutlook, useToday} from '../../../context/AppContext';
import {sizes} from '../../../context/theme';
import {summaryText} from './summaryText';

/** On a screen narrower than this, at normal text size, the words need the space. */
const WIDTH_FOR_LOGO = 350;

export function RunOutSummary(): ReactNode {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const {lead, figure, detail} = summaryText(
    useOutlook(),
    useFormat(),
    useToday(),
  );
  return (
    <View
      accessible
      role="summary"
      aria-label={`${lead}: ${figure}. ${detail}`}
      style={styles.card}>
      <View style={styles.words}>
        <AppText variant="label" color="onPrimary">
          {lead}
        </AppText>
        <AppText variant="figure" color="onPrimary">
          {figure}
        </AppText>
        <AppText color="onPrimary">{detail}</AppText>
      </View>
      {width / fontScale >= WIDTH_FOR_LOGO && <Logo size={76} />}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: sizes.padding,
    borderRadius: sizes.radius,
    backgroundColor: colors.primary,
  },
  words: {flex: 1, gap: 2},
}));
