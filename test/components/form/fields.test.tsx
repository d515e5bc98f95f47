import {z} from 'zod';
import {ChoiceField} from '../../../src/components/form/ChoiceField';
import {DateField} from '../../../src/components/form/DateField';
import {Form} from '../../../src/components/form/Form';
import {SubmitButton} from '../../../src/components/form/SubmitButton';
import {renderScreen} from '../../support/renderScreen';
import {describeInEachZone} from '../../support/timeZone';
import {choose, settle, tap} from '../../support/user';

async function renderField(field, value) {
  const onSubmit = jest.fn();
  const services = await renderScreen(
    <Form
      schema={z.object({value: z.string()})}
      initialValues={{value}}
      onSubmit={onSubmit}>
      {field}
      <SubmitButton />
    </Form>,
  );
  return {onSubmit, picker: services.DateTimePicker};
}

test('a choice field saves the value of the chosen chip', async () => {
  const rooms = [
    {value: 'main', label: 'Main bath'},
    {value: 'guest', label: 'Guest'},
  ];
  const {onSubmit} = await renderField(
    <ChoiceField name="value" label="Room" choices={rooms} />,
    'main',
  );

  await choose('Guest');
  await tap('Save');

  expect(onSubmit).toHaveBeenCalledWith({value: 'guest'});
});

describeInEachZone('a date field', () => {
  const field = <DateField name="value" label="Starts" />;

  test('opens the picker on its own day', async () => {
    const {picker} = await renderField(field, '2027-03-01');

    await tap('Starts');

    expect(picker.props()?.value.toDateString()).toBe('Mon Mar 01 2027');
  });

  test.each(['00:00', '23:30'])('saves the day picked at %s', async time => {
    const {onSubmit, picker} = await renderField(field, '2027-03-01');

    await tap('Starts');
    await settle(() => picker.pick(`2027-04-01T${time}`));
    await tap('Save');

    expect(onSubmit).toHaveBeenCalledWith({value: '2027-04-01'});
  });
});
