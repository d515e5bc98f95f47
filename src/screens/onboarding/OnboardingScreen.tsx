import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {AppText} from '../../components/AppText';
import {FieldRow} from '../../components/form/FieldRow';
import {Form} from '../../components/form/Form';
import {FormPage} from '../../components/form/FormPage';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {Logo} from '../../components/Logo';
import {StorageBanner} from '../../components/StorageBanner';
import {useApp} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {textField, wholeNumberField} from '../../domain/fields';
import {addHousehold} from '../../store/householdActions';
import {LIMITS} from '../../types/limits';

const firstRoomSchema = z.object({
  name: textField(LIMITS.nameLength, 'Give the room a name.'),
  rolls: wholeNumberField(0, LIMITS.rolls),
  threshold: wholeNumberField(0, LIMITS.threshold),
});

export function OnboardingScreen(): ReactNode {
  const app = useApp();
  return (
    <FormPage>
      <StorageBanner />
      <View style={styles.welcome}>
        <Logo />
        <AppText role="heading" variant="figure">
          Spareroll
        </AppText>
      </View>
      <Form
        schema={firstRoomSchema}
        initialValues={{name: '', rolls: '', threshold: '4'}}
        onSubmit={room => addHousehold(app, 'My home', room)}>
        <TextField name="name" label="Room name" icon="door" />
        <FieldRow>
          <TextField
            name="rolls"
            label="Rolls now"
            icon="paper-roll-outline"
            inputMode="numeric"
          />
          <TextField
            name="threshold"
            label="Low at"
            icon="bell-outline"
            inputMode="numeric"
          />
        </FieldRow>
        <SubmitButton title="Get started" />
      </Form>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  welcome: {
    alignItems: 'center',
    gap: sizes.gap,
    paddingVertical: sizes.padding,
  },
});
