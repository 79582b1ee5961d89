import { redirectSystemPath } from '@/app/+native-intent';

it.each(['bydusk://auth/apple?code=1&state=2', 'com.example.bydusk:/oauthredirect?code=1'])(
  'keeps the sign-in redirect %s away from the router',
  (path) => {
    expect(redirectSystemPath({ path })).toBeNull();
  },
);

it('passes a deep link to the router', () => {
  const path = 'bydusk://trip/active?dialog=confirm-back';
  expect(redirectSystemPath({ path })).toBe(path);
});
