import {useNavigation} from '@react-navigation/native';
import {fireEvent, screen} from '@testing-library/react-native';
import {useEffect, useState} from 'react';
import {z} from 'zod';
import {Button} from '../../../src/components/Button';
import {Form} from '../../../src/components/form/Form';
import {SubmitButton} from '../../../src/components/form/SubmitButton';
import {TextField} from '../../../src/components/form/TextField';
import {RuleError} from '../../../src/domain/ruleError';
import {renderScreen} from '../../support/renderScreen';
import {announcements} from '../../support/screenReader';
import {fill, goBack, settle, tap} from '../../support/user';

const schema = z.object({
  packs: z.string().regex(/^\d+$/, 'Enter a number.').transform(Number),
});

function PacksForm({onSubmit = jest.fn()}) {
  return (
    <Form schema={schema} initialValues={{packs: '1'}} onSubmit={onSubmit}>
      <TextField name="packs" label="Packs" />
      <SubmitButton />
    </Form>
  );
}

function FormThatLeaves() {
  const navigation = useNavigation();
  return <PacksForm onSubmit={jest.fn(() => navigation.goBack())} />;
}

function FormThatDeletes() {
  const navigation = useNavigation();
  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);
  return isDeleted ? null : (
    <>
      <PacksForm />
      <Button title="Delete" onPress={() => setIsDeleted(true)} />
    </>
  );
}

async function renderForm(onSubmit = jest.fn()) {
  await renderScreen(<PacksForm onSubmit={onSubmit} />);
  return onSubmit;
}

describe('saving', () => {
  test('hands over the parsed values', async () => {
    const onSubmit = await renderForm();

    await fill('Packs', '12');
    await tap('Save');

    expect(onSubmit.mock.calls).toEqual([[{packs: 12}]]);
  });

  test('two taps at once save once', async () => {
    const onSubmit = await renderForm();
    const save = screen.getByRole('button', {name: 'Save'});

    await settle(() => {
      fireEvent.press(save);
      fireEvent.press(save);
    });

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('a tap after the save has finished saves nothing more', async () => {
    const onSubmit = await renderForm();

    await tap('Save');
    await tap('Save');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('can be tried again after backing out', async () => {
    const onSubmit = await renderForm(jest.fn().mockResolvedValue(false));

    await tap('Save');
    await tap('Save');

    expect(onSubmit).toHaveBeenCalledTimes(2);
  });
});

describe('bad input', () => {
  test('gets a message and saves nothing', async () => {
    const onSubmit = await renderForm();

    await fill('Packs', 'two');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('is read out to a screen reader', async () => {
    await renderForm();

    await fill('Packs', 'two');
    await tap('Save');

    expect(announcements()).toContain('Enter a number.');
  });

  test('gets no message while it is still being typed', async () => {
    await renderForm();

    await fill('Packs', '');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a refusal by the rules', () => {
  const refuse = (field: string) =>
    jest.fn().mockRejectedValue(new RuleError('Too many.', field));

  test('shows under the field that it names', async () => {
    await renderForm(refuse('packs'));

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Too many.');
  });

  test('still shows when the form has no such field', async () => {
    await renderForm(refuse('rolls'));

    await tap('Save');

    expect(screen.getByText('Too many.')).toBeOnTheScreen();
  });
});

describe('leaving the screen', () => {
  test('asks nothing when nothing was typed', async () => {
    await renderForm();

    await goBack();

    expect(screen.queryByLabelText('Packs')).toBeNull();
  });

  test('asks nothing after a save', async () => {
    await renderScreen(<FormThatLeaves />);

    await fill('Packs', '3');
    await tap('Save');

    expect(screen.getByRole('button', {name: 'Open'})).toBeOnTheScreen();
  });

  test('asks nothing once the record has been deleted', async () => {
    await renderScreen(<FormThatDeletes />);

    await fill('Packs', '3');
    await tap('Delete');

    expect(screen.getByRole('button', {name: 'Open'})).toBeOnTheScreen();
  });

  test('"Keep editing" keeps what was typed', async () => {
    await renderForm();
    await fill('Packs', '3');

    await goBack();
    await tap('Keep editing');

    expect(screen.getByLabelText('Packs')).toHaveDisplayValue('3');
  });

  test('"Discard" goes back', async () => {
    await renderForm();
    await fill('Packs', '3');

    await goBack();
    await tap('Discard');

    expect(screen.queryByLabelText('Packs')).toBeNull();
  });
});
