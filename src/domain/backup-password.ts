import * as z from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** The key is derived from the NFC form, so that form decides both length and equality. */
export const newPasswordSchema = z
  .object({
    password: z
      .string()
      .normalize('NFC')
      .refine((password) => Array.from(password).length >= MIN_PASSWORD_LENGTH),
    confirmation: z.string().normalize('NFC'),
  })
  .refine(({ password, confirmation }) => password === confirmation, { path: ['confirmation'] });
