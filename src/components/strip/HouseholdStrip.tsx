import {makeStyles} from '@rneui/themed';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppState, useHousehold} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {detailsOf} from '../../domain/household';
import {outlookOf, worstStateOf} from '../../domain/outlook';
import type {AppState} from '../../store/appStore';
import {activeHousehold} from '../../store/selectors';
import {plural} from '../../utils/words';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Touchable} from '../Touchable';
import {usePageMargins} from '../usePagePadding';
import {HouseholdsSheet} from './HouseholdsSheet';
import {SyncIndicator} from './SyncIndicator';

/** The header of every tab: it names the household on show and opens the others. */
export function HouseholdStrip(): ReactNode {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {left, right} = usePageMargins();
  const name = useHousehold(household => detailsOf(household).name);
  const warning = useAppState(otherHomesWarning);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <View
      style={[
        styles.strip,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <Touchable
        aria-label={[name, warning, 'switch home'].filter(Boolean).join(', ')}
        onPress={() => setIsChoosing(true)}
        style={styles.button}>
        <Row spread style={styles.texts}>
          <AppText
            variant="title"
            color="primaryText"
            numberOfLines={1}
            style={styles.name}>
            {name}
          </AppText>
          {!!warning && <Badge tone="low" icon="alert" text={warning} />}
        </Row>
        <Icon name="chevron-down" color="primaryText" />
      </Touchable>
      <SyncIndicator />
      {isChoosing && <HouseholdsSheet onClose={() => setIsChoosing(false)} />}
    </View>
  );
}

function otherHomesWarning(state: AppState): string | undefined {
  const low = [...state.households.values()].filter(
    household =>
      household !== activeHousehold(state) &&
      worstStateOf(outlookOf(household, state.today)) !== 'ok',
  );
  return low.length > 0 ? `${plural(low.length, 'other home')} low` : undefined;
}

const useStyles = makeStyles(({colors}) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: sizes.gap,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    paddingVertical: 14,
  },
  texts: {flex: 1, rowGap: 4},
  name: {flexShrink: 1},
}));
