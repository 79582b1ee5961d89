import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const contactSchema = z.object({
  contact_name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter their name.'),
  contact_email: z
    .string()
    .trim()
    .toLowerCase()
    // Accepts accented addresses. The server validates the rest.
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an email address, like sam@example.com.'),
});

export const displayNameSchema = z.object({
  display_name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter your name.'),
});

export const contactActionSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH) });

export const deleteConfirmationSchema = z.string().trim().toUpperCase().pipe(z.literal('DELETE'));
