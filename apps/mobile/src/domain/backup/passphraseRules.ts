import { z } from 'zod';

import { countCodePoints } from '../utils/text';
import { normalizePassphrase } from './keyDerivation';

export const MIN_PASSPHRASE_LENGTH = 10;

export const passphraseFormSchema = z
  .object({
    passphrase: z
      .string()
      .refine(
        (passphrase) => countCodePoints(normalizePassphrase(passphrase)) >= MIN_PASSPHRASE_LENGTH,
        `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
      ),
    confirmation: z.string(),
  })
  .refine(
    (form) => normalizePassphrase(form.passphrase) === normalizePassphrase(form.confirmation),
    { path: ['confirmation'], message: 'The two passphrases don’t match.' },
  );
