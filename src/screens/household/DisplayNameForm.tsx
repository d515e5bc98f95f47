import type {ReactNode} from 'react';
import {Form} from '../../components/form/Form';
import {TextField} from '../../components/form/TextField';
import {useAppState} from '../../context/AppContext';
import {displayNameFormSchema} from '../../domain/forms/sharingForms';
import type {AppState} from '../../store/appStore';
import {activeSharing} from '../../store/sharingSelectors';

type Props = {
  /** By default, the name that this phone already shares under. */
  initialName?: string;
  onSubmit(displayName: string): unknown;
  /** Shown under the field. They include the submit button. */
  children: ReactNode;
};

export function DisplayNameForm({
  initialName,
  onSubmit,
  children,
}: Props): ReactNode {
  const usualName = useAppState(usualDisplayName);
  return (
    <Form
      schema={displayNameFormSchema}
      initialValues={{displayName: initialName ?? usualName}}
      onSubmit={({displayName}) => onSubmit(displayName)}>
      <TextField
        name="displayName"
        label="Your name"
        hint="Members see it beside what you log and buy."
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
      />
      {children}
    </Form>
  );
}

function usualDisplayName(state: AppState): string {
  const [anySharing] = state.sharing.values();
  return (activeSharing(state) ?? anySharing)?.displayName ?? '';
}
