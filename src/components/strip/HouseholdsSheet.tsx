import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  useApp,
  useAppState,
  useHouseholdId,
  useToday,
} from '../../context/AppContext';
import {detailsOf} from '../../domain/household';
import {outlookOf, worstStateOf} from '../../domain/outlook';
import {switchHousehold} from '../../store/householdActions';
import {householdsByName} from '../../store/selectors';
import type {Household} from '../../types/household';
import {plural, rollsText} from '../../utils/words';
import {Button} from '../Button';
import {Group} from '../Group';
import {IconButton} from '../IconButton';
import {RadioRow} from '../RadioRow';
import {Sheet} from '../sheet/Sheet';
import {StateBadge} from '../StateBadge';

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

  function openJoin(): void {
    onClose();
    navigation.navigate('Join');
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
        onPress={() => openForm()}
      />
      <Button
        title="Join a household"
        variant="secondary"
        icon="qrcode-scan"
        onPress={openJoin}
      />
    </Sheet>
  );
}

type RowProps = {household: Household; onChoose(): void; onEdit(): void};

function HouseholdRow({household, onChoose, onEdit}: RowProps): ReactNode {
  const isActive = useHouseholdId() === household.id;
  const phase = useAppState(({sharing}) => sharing.get(household.id)?.phase);
  const isShared = phase !== undefined && phase !== 'removed';
  const outlook = outlookOf(household, useToday());
  const {name} = detailsOf(household);
  const state = worstStateOf(outlook);
  const rooms = outlook.rooms.length;
  const stock =
    rooms > 0
      ? `${rollsText(outlook.rollsLeft)} in ${plural(rooms, 'room')}`
      : 'No rooms yet';
  // A joined home may well have the same name as one's own.
  const subtitle = isShared ? `Shared, ${stock.toLowerCase()}` : stock;
  const needsPaper = state !== 'ok';
  return (
    <RadioRow
      title={name}
      subtitle={subtitle}
      label={needsPaper ? `${name}, ${subtitle}, ${state}` : undefined}
      isChosen={isActive}
      onChoose={onChoose}
      badge={needsPaper && <StateBadge state={state} />}
      accessory={
        <IconButton
          icon="pencil-outline"
          label={`Edit ${name}`}
          onPress={onEdit}
        />
      }
    />
  );
}
