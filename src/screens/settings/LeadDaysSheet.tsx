import type {ReactNode} from 'react';
import {Form} from '../../components/form/Form';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {Sheet} from '../../components/sheet/Sheet';
import {useApp, useAppState} from '../../context/AppContext';
import {leadDaysFormSchema} from '../../domain/forms/settingsForms';
import {changeSettings} from '../../store/settingsActions';

type Props = {onClose(): void};

export function LeadDaysSheet({onClose}: Props): ReactNode {
  const app = useApp();
  const leadDays = useAppState(state => state.settings.leadDays);
  return (
    <Sheet title="Lead time" onClose={onClose}>
      <Form
        schema={leadDaysFormSchema}
        initialValues={{leadDays: String(leadDays)}}
        onSubmit={values => {
          changeSettings(app, values);
          onClose();
        }}>
        <TextField
          name="leadDays"
          label="Days before paper runs out"
          hint="You are reminded that morning, so leave time to shop."
          icon="bell-ring-outline"
          inputMode="numeric"
          selectTextOnFocus
        />
        <SubmitButton />
      </Form>
    </Sheet>
  );
}
