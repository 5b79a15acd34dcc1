import { newPasswordSchema } from './backup-password';

function listInvalidFields(password: string, confirmation = password) {
  const { error } = newPasswordSchema.safeParse({ password, confirmation });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test('accepts eight characters, spaces included', () => {
  expect(listInvalidFields(' abcdef ')).toEqual([]);
});

test.each(['1234567', '😀😀😀😀', 'ăăăă'.normalize('NFD')])(
  'refuses %s as too short',
  (password) => {
    expect(listInvalidFields(password)).toEqual(['password']);
  },
);

test('refuses a different confirmation', () => {
  expect(listInvalidFields('orchard-42', 'orchard-41')).toEqual(['confirmation']);
});

test('accepts a confirmation in another normalization form', () => {
  expect(listInvalidFields('pădure-42', 'pădure-42'.normalize('NFD'))).toEqual([]);
});
