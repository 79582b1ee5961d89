import { screen } from 'expo-router/testing-library';

import { renderActiveTrip } from '../../../../test/renderScenario';
import { installScenarioClock } from '../../../../test/tripScenario';

installScenarioClock();

// The phone is online in these tests, because a reported connection does not guarantee delivery.
it.each([
  ['confirm-back', /may still be alerted until this reaches us, which needs signal\./],
  ['cancel', /may still be alerted until this reaches us, which needs signal\./],
  ['extend', /The alert moves only once the new time reaches us, which needs signal\./],
])('says in the %s sheet that the change needs signal', async (dialog, expectedText) => {
  await renderActiveTrip({}, `/trip/active?dialog=${dialog}`);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says that the update for alerted contacts needs signal', async () => {
  const trip = { state: 'overdue', was_overdue: true };
  await renderActiveTrip(trip, '/trip/active?dialog=confirm-back');
  expect(screen.getByText(/needs signal\. Then anyone who was alerted hears/)).toBeOnTheScreen();
});
