import { z } from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 128 };

const ENTER_EMAIL = 'Enter an e-mail address, like name@example.com.';
const ENTER_PASSWORD = 'Enter your password.';

export const emailSchema = z
  .string(ENTER_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, ENTER_EMAIL)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: ENTER_EMAIL }));

const password = z
  .string(ENTER_PASSWORD)
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`);

export const signInSchema = z.object({
  email: emailSchema,
  password: password.min(1, ENTER_PASSWORD),
});

export const signUpSchema = z.object({
  email: emailSchema,
  password: password.min(
    PASSWORD_LENGTH.min,
    `Use at least ${PASSWORD_LENGTH.min} characters.`,
  ),
});

export const googleSignInSchema = z.object({
  idToken: z.string().min(1).max(8192),
  nonce: z.string().max(256).optional(),
});
