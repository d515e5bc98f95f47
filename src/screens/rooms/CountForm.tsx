import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {z} from 'zod';
import {AppText} from '../../components/AppText';
import {ChoiceField} from '../../components/form/ChoiceField';
import {Form} from '../../components/form/Form';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {showToast} from '../../components/toast';
import {useApp, useFormat, useHousehold} from '../../context/AppContext';
import {countFormSchema} from '../../domain/forms/roomForms';
import type {RoomOutlook} from '../../domain/outlook';
import {activeRooms} from '../../domain/rooms';
import {countRolls} from '../../store/stockActions';
import {rollsText} from '../../utils/words';
import {estimateText} from './stockText';

const BROUGHT_IN = {value: '', label: 'New rolls'};

type Props = {
  outlook: RoomOutlook;
  saveTitle: string;
  onSaved(): void;
  onUndone(): void;
};

export function CountForm({
  outlook,
  saveTitle,
  onSaved,
  onUndone,
}: Props): ReactNode {
  const {room, rollsLeft} = outlook;
  const app = useApp();
  const format = useFormat();
  const rooms = useHousehold(household => activeRooms(household.rooms));
  const storage = room.isStorage
    ? []
    : rooms.filter(({isStorage}) => isStorage);
  const sources = [
    ...storage.map(({id, name}) => ({value: id, label: name})),
    BROUGHT_IN,
  ];

  function save({
    found,
    left = found,
    fromRoomId,
  }: z.output<typeof countFormSchema>): void {
    const undo = countRolls(app, {roomId: room.id, found, left, fromRoomId});
    const topUp = left > found ? ` and topped up to ${left}` : '';
    showToast(`Counted ${found} in ${room.name}${topUp}.`, {
      onUndo: () => {
        undo();
        onUndone();
      },
    });
    onSaved();
  }

  return (
    <Form
      schema={countFormSchema}
      initialValues={{found: '', left: '', fromRoomId: sources[0].value}}
      onSubmit={save}>
      {({values}) => (
        <>
          <View>
            <AppText role="heading" variant="title">
              {room.name}
            </AppText>
            <AppText color="secondaryText">
              {estimateText(outlook, format) ??
                `${rollsText(rollsLeft)} expected`}
            </AppText>
          </View>
          <TextField
            name="found"
            label="Rolls found"
            hint="Any that are missing count as used."
            icon="paper-roll-outline"
            inputMode="numeric"
            autoFocus
          />
          <TextField
            name="left"
            label="Rolls after topping up"
            hint="Leave this empty if you added none."
            icon="tray-arrow-down"
            inputMode="numeric"
          />
          {storage.length > 0 && values.left !== '' && (
            <ChoiceField
              name="fromRoomId"
              label="Topped up from"
              choices={sources}
            />
          )}
          <SubmitButton title={saveTitle} />
        </>
      )}
    </Form>
  );
}
