import {z} from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export type Credentials = {email: string; password: string};

const withPassword = (
  password: z.ZodString,
): z.ZodType<Credentials, Credentials> =>
  z.object({
    email: z
      .string()
      .trim()
      .regex(z.regexes.unicodeEmail, 'Enter your email address.'),
    password,
  });

export const signInSchema = withPassword(
  z.string().min(1, 'Enter your password.'),
);

export const signUpSchema = withPassword(
  z
    .string()
    .min(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
);

export const resetSchema = withPassword(z.string());
