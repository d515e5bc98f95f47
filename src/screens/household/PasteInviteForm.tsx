import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Form} from '../../components/form/Form';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {inviteFormSchema} from '../../domain/forms/sharingForms';
import {RuleError} from '../../domain/ruleError';
import {checkInvite} from '../../store/sharingActions';

type Props = {autoFocus?: boolean; onInvite(invite: string): void};

export function PasteInviteForm({autoFocus, onInvite}: Props): ReactNode {
  function take({invite}: {invite: string}): void {
    try {
      checkInvite(invite);
    } catch (error) {
      throw error instanceof RuleError
        ? new RuleError(error.message, 'invite')
        : error;
    }
    onInvite(invite);
  }

  return (
    <Form
      schema={inviteFormSchema}
      initialValues={{invite: ''}}
      onSubmit={take}>
      <TextField
        name="invite"
        label="Invite"
        hint="Paste the whole message that you were sent."
        multiline
        submitBehavior="blurAndSubmit"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        style={styles.input}
      />
      <SubmitButton title="Continue" />
    </Form>
  );
}

const styles = StyleSheet.create({
  input: {height: 140, textAlignVertical: 'top'},
});
