import { getApiUrl } from '../settings';

it('names the variable when the API URL is not set', () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be set');
});

it('removes a trailing slash, because Apple compares the callback URL exactly', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
  expect(getApiUrl()).toBe('https://api.example.com');
});
