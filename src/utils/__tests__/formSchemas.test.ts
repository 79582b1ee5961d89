import { createTextSchema } from '../formSchemas';

const schema = createTextSchema(100);

it.each([
  ['NUL', '\0'],
  ['escape', '\x1b'],
  ['a C1 control character', '\x92'],
  ['an unpaired high surrogate', '\ud83d'],
  ['an unpaired low surrogate', '\ude00'],
])('replaces %s, which the server rejects', (_description, character) => {
  expect(schema.parse(`East${character}ridge`)).toBe('East ridge');
});

it('keeps line breaks, accents and emoji', () => {
  const text = 'Crête Est\r\n🥾👩‍🦰';
  expect(schema.parse(text)).toBe(text);
});
