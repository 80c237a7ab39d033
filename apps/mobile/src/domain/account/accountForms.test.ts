import { registrationSchema, resetConfirmationSchema, serverAddressSchema } from './accountForms';

const VALID_VALUES = { email: 'ada@example.com', password: ' long enough ' };

test('trims the email and leaves the password as typed', () => {
  expect(registrationSchema.parse({ ...VALID_VALUES, email: ' ada@example.com ' })).toEqual(
    VALID_VALUES,
  );
});

test.each([
  ['email', '', 'Enter your email'],
  ['email', 'ada@example', 'Enter an email like'],
  ['password', '😀'.repeat(7), 'at least 8'],
  ['password', '密'.repeat(25), 'up to 72'],
])('refuses the %s %j', (field, value, expectedText) => {
  const { error } = registrationSchema.safeParse({ ...VALID_VALUES, [field]: value });
  expect(error.issues[0]).toMatchObject({
    path: [field],
    message: expect.stringContaining(expectedText),
  });
});

test('accepts a reset code that was pasted with spaces', () => {
  expect(
    resetConfirmationSchema.parse({ code: ' 123 456\n', newPassword: 'long enough' }).code,
  ).toBe('123456');
});

test('gives an example for an invalid server address', () => {
  const { error } = serverAddressSchema.safeParse({ serverUrl: 'my server' });
  expect(error.issues[0].message).toBe('Enter an address like notes.example.com.');
});
