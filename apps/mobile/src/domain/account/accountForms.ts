import { z } from 'zod';

import { countCodePoints, countUtf8Bytes } from '../utils/text';
import { parseServerUrl } from './serverUrl';

export const MIN_PASSWORD_LENGTH = 8;
/** The server hashes with bcrypt, which reads no further. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;

const email = z
  .string()
  .trim()
  .min(1, 'Enter your email.')
  .max(MAX_EMAIL_LENGTH, { error: 'This email is too long.', abort: true })
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email like name@example.com.');

const password = z
  .string()
  .refine(
    (value) => countUtf8Bytes(value) <= MAX_PASSWORD_BYTES,
    `Use up to ${MAX_PASSWORD_BYTES} characters. Accents, emoji and other scripts count as several.`,
  );

const currentPassword = password.min(1, 'Enter your password.');

const newPassword = password.refine(
  (value) => countCodePoints(value) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const code = z
  .string()
  .overwrite((value) => value.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

const serverUrl = z
  .string()
  .transform(parseServerUrl)
  .pipe(z.string('Enter an address like notes.example.com.'));

export const signInSchema = z.object({ email, password: currentPassword });
export const registrationSchema = z.object({ email, password: newPassword });
export const resetRequestSchema = z.object({ email });
export const resetConfirmationSchema = z.object({ code, newPassword });
export const passwordChangeSchema = z.object({ currentPassword, newPassword });
export const accountDeletionSchema = z.object({ password: currentPassword });
export const serverAddressSchema = z.object({ serverUrl });
