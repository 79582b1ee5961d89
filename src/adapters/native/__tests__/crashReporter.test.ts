import { redactError } from '../crashReporter';

const FRAME = '    at saveTrip (address at main.jsbundle:1:2345)';

it('keeps only the name and the stack frames', () => {
  const error = new TypeError('Invalid point\n    at 46.5230, -121.4512');
  error.stack = `TypeError: ${error.message}\n${FRAME}`;
  const { message, stack } = redactError(error);
  expect({ message, stack }).toEqual({ message: 'TypeError', stack: `TypeError\n${FRAME}` });
});

it('replaces a thrown value that is not an Error by its type', () => {
  expect(redactError('46.5230, -121.4512').message).toBe('Thrown value of type string');
});
