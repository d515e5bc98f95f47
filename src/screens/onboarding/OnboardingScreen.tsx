import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Form} from '../../components/form/Form';
import {FormPage} from '../../components/form/FormPage';
import {SubmitButton} from '../../components/form/SubmitButton';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {StorageBanner} from '../../components/StorageBanner';
import {useApp} from '../../context/AppContext';
import {BLANK_ROOM, firstRoomFormSchema} from '../../domain/forms/roomForms';
import type {ScreenProps} from '../../navigation/types';
import {addHousehold} from '../../store/householdActions';
import {RoomBasicsFields} from '../rooms/form/RoomBasicsFields';
import {Welcome} from './Welcome';

/** It only announces the notification prompt: the store asks, once there is a household. */
export function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactNode {
  const app = useApp();
  return (
    <FormPage>
      <StorageBanner />
      <Welcome />
      <Form
        schema={firstRoomFormSchema}
        initialValues={BLANK_ROOM}
        onSubmit={room => addHousehold(app, 'My home', room)}>
        <Card title="Your first room">
          <RoomBasicsFields />
        </Card>
        <AppText color="secondaryText">
          Next, Spareroll asks to send notifications, so that it can quietly
          remind you when a room is low.
        </AppText>
        <SubmitButton title="Get started" />
      </Form>
      <Group title="Got an invite or a backup?">
        <ListRow
          icon="qrcode-scan"
          title="Join a household"
          onPress={() => navigation.navigate('Join')}
        />
        <ListRow
          icon="backup-restore"
          title="Restore a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </Group>
    </FormPage>
  );
}
