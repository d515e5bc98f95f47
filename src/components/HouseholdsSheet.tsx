import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useApp,
  useAppState,
  useHousehold,
  useToday,
} from '../context/AppContext';
import {sizes} from '../context/theme';
import {homeStateOf} from '../domain/homes';
import {detailsOf} from '../domain/household';
import {outlookOf} from '../domain/outlook';
import {switchHousehold} from '../store/householdActions';
import {householdsByName} from '../store/selectors';
import type {Household} from '../types/household';
import {sum} from '../utils/lists';
import {plural, rollsText} from '../utils/words';
import {AppText} from './AppText';
import {Button} from './Button';
import {Group} from './Group';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Sheet} from './Sheet';
import {StateBadge} from './StateBadge';
import {Touchable} from './Touchable';

type Props = {onClose(): void};

export function HouseholdsSheet({onClose}: Props): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const households = useAppState(state => householdsByName(state.households));

  function choose(householdId: string): void {
    switchHousehold(app, householdId);
    onClose();
  }

  function openForm(householdId?: string): void {
    onClose();
    navigation.navigate('HouseholdForm', {householdId});
  }

  return (
    <Sheet title="Your homes" onClose={onClose}>
      <Group>
        {households.map(household => (
          <HouseholdRow
            key={household.id}
            household={household}
            onChoose={() => choose(household.id)}
            onEdit={() => openForm(household.id)}
          />
        ))}
      </Group>
      <Button
        title="Add a home"
        variant="secondary"
        icon="home-plus-outline"
        onPress={openForm}
      />
    </Sheet>
  );
}

type RowProps = {household: Household; onChoose(): void; onEdit(): void};

function HouseholdRow({household, onChoose, onEdit}: RowProps): ReactNode {
  const isActive = useHousehold(active => active.id === household.id);
  const outlook = outlookOf(household, useToday());
  const {name} = detailsOf(household);
  const state = homeStateOf(outlook);
  const rolls = sum(outlook.rooms.map(room => room.rollsLeft));
  const stock = `${rollsText(rolls)} in ${plural(outlook.rooms.length, 'room')}`;
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        aria-label={`${name}, ${stock}, ${state}`}
        onPress={onChoose}
        style={styles.choice}>
        <Icon
          name={isActive ? 'radiobox-marked' : 'radiobox-blank'}
          color={isActive ? 'primaryText' : 'secondaryText'}
        />
        <Row spread style={styles.texts}>
          <View style={styles.titles}>
            <AppText variant="heading">{name}</AppText>
            <AppText color="secondaryText">{stock}</AppText>
          </View>
          {state !== 'ok' && <StateBadge state={state} />}
        </Row>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        label={`Edit ${name}`}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingStart: sizes.padding, paddingEnd: 4},
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: sizes.gap,
  },
  texts: {flex: 1, rowGap: 4},
  titles: {flexGrow: 1, flexBasis: '60%'},
});
