import {
  optionalField,
  priceField,
  textField,
} from '../../../src/domain/forms/fields';

const problemWith = (field, typed) =>
  field.safeParse(typed).error?.issues[0].message;

test('text is trimmed', () => {
  expect(textField(30).parse('  Main   bath ')).toBe('Main bath');
});

test('blank text gets the field’s own message', () => {
  expect(problemWith(textField(30, 'Name it.'), '  ')).toBe('Name it.');
});

test('text past the limit is refused', () => {
  expect(problemWith(textField(3), 'abcd')).toBe('Use at most 3 characters.');
});

test('an emoji counts as one character', () => {
  expect(textField(3).parse('🧻🧻🧻')).toBe('🧻🧻🧻');
});

test('an optional field may be blank', () => {
  expect(optionalField(priceField('USD')).parse(' ')).toBeUndefined();
});

test('an optional field is checked once it is filled in', () => {
  expect(problemWith(optionalField(priceField('USD')), '-1')).toBe(
    'A price can’t be negative.',
  );
});

test('a saved price that is left untouched may be over the cap', () => {
  expect(priceField('USD', 18_900_000).parse('18900.00')).toBe(18_900_000);
});
