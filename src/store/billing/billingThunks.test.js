import {secondsInDay} from 'date-fns/constants';
import createTestApp from '../../../__tests__/support/createTestApp';
import {selectIsPremium} from './billingSelectors';
import {purchasePlan} from './billingThunks';

const createOfflineSubscriber = async () => {
  const app = await createTestApp();
  await app.dispatch(purchasePlan('monthly'));
  app.phone.network.setState({isOnline: false});
  return app;
};

test.each([
  [27, true],
  [29, false],
])(
  'offline, %i days into a 28-day subscription, isPremium is %s',
  async (dayCount, expected) => {
    const app = await createOfflineSubscriber();
    app.phone.advanceTime(dayCount * secondsInDay);

    await app.restartApp();

    expect(app.select(selectIsPremium)).toBe(expected);
  },
);

test('does not extend premium when the date is set back', async () => {
  const app = await createOfflineSubscriber();
  app.phone.advanceTime(29 * secondsInDay);
  app.phone.shiftWallClock(-29 * secondsInDay);

  await app.restartApp();

  expect(app.select(selectIsPremium)).toBe(false);
});
