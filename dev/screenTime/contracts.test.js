import {readdirSync} from 'node:fs';
import path from 'node:path';
import {createSelectionToken} from 'domain/androidSelection';
import createTestPhone from '../../__tests__/support/createTestPhone';
import {BLOCKED_APP} from '../fixtures/seedApp';

const CONTRACTS_DIRECTORY = path.join(__dirname, '../../contracts');
const selectionToken = createSelectionToken({packageNames: [BLOCKED_APP]});

const scenarios = readdirSync(CONTRACTS_DIRECTORY)
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName => [
    fileName,
    require(path.join(CONTRACTS_DIRECTORY, fileName)),
  ]);

const createActions = phone => ({
  applyPolicy: ({policy}) =>
    phone.services.screenTime.applyPolicy({...policy, selectionToken}),
  clearPolicy: () => phone.services.screenTime.clearPolicy(),
  useBlockedApp: ({durationSeconds}) =>
    phone.runApp(BLOCKED_APP, durationSeconds),
  advanceTime: ({durationSeconds}) => phone.advanceTime(durationSeconds),
  shiftWallClock: ({offsetSeconds}) => phone.shiftWallClock(offsetSeconds),
  reboot: () => phone.rebootPhone(),
  corruptState: () => phone.enforcer.corruptState(),
  expectStatus: async ({expected}) =>
    expect(await phone.services.screenTime.getStatus()).toMatchObject(expected),
  expectNotifications: ({expected}) =>
    expect(phone.notifications.getState().delivered.map(({id}) => id)).toEqual(
      expected,
    ),
});

describe.each(['ios', 'android'])('the %s stand-in', platform => {
  test.each(scenarios)('passes %s', async (fileName, {steps}) => {
    const phone = await createTestPhone({platform});
    phone.permissions.approveAll();
    const actions = createActions(phone);

    for (const step of steps) {
      await actions[step.action](step);
    }
  });
});
