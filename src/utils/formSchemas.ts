import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';

// One control character, noncharacter or unpaired surrogate.
const UNSUPPORTED_CHARACTER_PATTERN = /^[\0-\x08\v\f\x0e-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]$/;

/** The server rejects these, and a queued start would be rejected after the traveller has left. */
function replaceUnsupportedCharacters(text: string): string {
  return [...text]
    .map((character) => character.replace(UNSUPPORTED_CHARACTER_PATTERN, ' '))
    .join('');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(replaceUnsupportedCharacters)
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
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
