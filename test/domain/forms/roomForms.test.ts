import type {ZodType} from 'zod';
import {
  countFormSchema,
  moveFormSchema,
  roomFormSchema,
} from '../../../src/domain/forms/roomForms';

function complaints(form: ZodType, typed: object) {
  const issues = form.safeParse(typed).error?.issues ?? [];
  return issues.map(({path, message}) => [path.join('.'), message]);
}

describe('the room form', () => {
  const typed = {
    name: ' Main  bath ',
    rolls: ' 8',
    threshold: '4',
    isStorage: false,
    capacity: '',
    defaultProductId: '',
  };

  test('gives clean values, and nothing for what was left blank', () => {
    expect(roomFormSchema.parse(typed)).toStrictEqual({
      name: 'Main bath',
      rolls: 8,
      threshold: 4,
      isStorage: false,
      capacity: undefined,
      defaultProductId: undefined,
    });
  });

  test.each([
    ['name', 'x'.repeat(30)],
    ['rolls', '0'],
    ['rolls', '999'],
    ['threshold', '0'],
    ['threshold', '99'],
    ['capacity', '5'],
  ])('accepts %s “%s”', (field, text) => {
    expect(complaints(roomFormSchema, {...typed, [field]: text})).toEqual([]);
  });

  test.each([
    ['name', '  ', 'Give the room a name.'],
    ['name', 'x'.repeat(31), 'Use at most 30 characters.'],
    ['rolls', '', 'Enter a whole number from 0 to 999.'],
    ['rolls', '1000', 'Enter a whole number from 0 to 999.'],
    ['threshold', '100', 'Enter a whole number from 0 to 99.'],
    ['capacity', '0', 'Enter a whole number from 1 to 999.'],
    [
      'capacity',
      '4',
      'Enter more than “Low at”, or even a full room would be low.',
    ],
  ])('refuses %s “%s”', (field, text, message) => {
    expect(complaints(roomFormSchema, {...typed, [field]: text})).toEqual([
      [field, message],
    ]);
  });
});

test('a count needs only the rolls found', () => {
  expect(countFormSchema.parse({found: '0', left: '', fromRoomId: ''})).toEqual(
    {
      found: 0,
    },
  );
});

test('a move takes at least one roll', () => {
  expect(
    complaints(moveFormSchema, {fromRoomId: 'a', toRoomId: 'b', rolls: '0'}),
  ).toEqual([['rolls', 'Enter a whole number from 1 to 999.']]);
});
