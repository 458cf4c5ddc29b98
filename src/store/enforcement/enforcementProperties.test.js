import {secondsInDay} from 'date-fns/constants';
import fc from 'fast-check';
import {selectIsTimeVerified} from 'store/clock/clockSelectors';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';
import {selectIsStrictModeActive} from 'store/strictMode/strictModeSelectors';
import createLedgerSimulation from '../../../__tests__/support/createLedgerSimulation';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 300);
const SEED = Number(process.env.SEED ?? 1);
const TIMEOUT_MS = SEQUENCE_COUNT * 2000;
// Exceeds the number of SQLite and native calls in the longest sync.
const MAX_CRASH_CALL_COUNT = 70;

const createStep = (type, fields) =>
  fc.record({type: fc.constant(type), ...fields});

const createAppStep = type =>
  createStep(type, {
    crashCallCount: fc.option(fc.noBias(fc.nat(MAX_CRASH_CALL_COUNT)), {
      freq: 2,
    }),
    failingMethods: fc.constantFrom([], [], [], ['getStatus'], ['applyPolicy']),
  });

const duration = fc.constantFrom(20, 95, 301, 3600, secondsInDay);
const usageStep = createStep('runBlockedApp', {
  seconds: fc.integer({min: 1, max: 400}),
});

const anyStep = fc.oneof(
  {arbitrary: createAppStep('creditPage'), weight: 4},
  {arbitrary: usageStep, weight: 4},
  {arbitrary: createAppStep('startOverride'), weight: 2},
  createAppStep('deletePage'),
  createAppStep('startStrictMode'),
  createAppStep('syncEnforcement'),
  createStep('advanceTime', {seconds: duration}),
  createStep('rebootPhone', {seconds: duration}),
  createStep('shiftWallClock', {
    seconds: fc.integer({min: -30 * secondsInDay, max: 30 * secondsInDay}),
  }),
  createStep('setConnectivity', {isOnline: fc.boolean()}),
);

const sumEntries = ({queryRow}, type) =>
  queryRow(
    `SELECT TOTAL(seconds) AS seconds FROM credit_entries WHERE type = '${type}'`,
  ).seconds;

const expectBalanceMatchesLedger = simulation => {
  const balanceSeconds = simulation.app.select(selectBalanceSeconds);
  expect(balanceSeconds).toBeGreaterThanOrEqual(0);
  expect(balanceSeconds).toBe(
    sumEntries(simulation, 'earn') -
      sumEntries(simulation, 'spend') -
      sumEntries(simulation, 'reverse'),
  );
};

const expectEachAnswerCreditedOnce = simulation => {
  const {answerCount} = simulation.queryRow(
    'SELECT COUNT(*) AS answerCount FROM quiz_attempts WHERE is_correct',
  );
  expect(sumEntries(simulation, 'earn')).toBe(answerCount * 120);
};

const expectEachSecondChargedOnce = simulation => {
  const {app, model, queryRow} = simulation;
  const {unrecordedSeconds} = app.phone.enforcer.getState();
  const expectedSeconds = model.usedSeconds - unrecordedSeconds.earned;
  const {seconds} = queryRow(
    "SELECT TOTAL(used_seconds) AS seconds FROM usage_sessions WHERE kind = 'earned'",
  );
  expect(seconds).toBe(expectedSeconds);
  // Usage is clamped only where a reversal has already taken the same seconds.
  const clampedSeconds = expectedSeconds - sumEntries(simulation, 'spend');
  expect(clampedSeconds).toBeGreaterThanOrEqual(0);
  expect(clampedSeconds).toBeLessThanOrEqual(sumEntries(simulation, 'reverse'));
};

const expectShieldMatchesBalance = ({app}) => {
  const {isShielded, overrideRemainingSeconds} = app.phone.enforcer.getStatus();
  expect(isShielded).toBe(
    app.select(selectBalanceSeconds) === 0 && overrideRemainingSeconds === 0,
  );
};

const expectStartedOverrideCounted = ({app, queryRow}) => {
  const lastOverride = queryRow('SELECT id FROM overrides ORDER BY rowid DESC');
  expect(app.phone.enforcer.getStatus().lastOverrideId).toBe(
    lastOverride?.id ?? null,
  );
};

const expectStrictModeMatchesTrueTime = ({app, model}) => {
  const {clock, enforcer} = app.phone;
  if (clock.getTrueTime() < model.strictEndTime) {
    expect(app.select(selectIsStrictModeActive)).toBe(true);
    expect(enforcer.getStatus().overrideRemainingSeconds).toBe(0);
  } else if (model.isStrictEndExact && app.select(selectIsTimeVerified)) {
    expect(app.select(selectIsStrictModeActive)).toBe(false);
  }
};

test(
  'a launch restores every invariant after any sequence of actions and faults',
  async () => {
    const property = fc.asyncProperty(
      fc.constantFrom('ios', 'android'),
      fc.array(anyStep, {maxLength: 30, size: 'max'}),
      async (platform, steps) => {
        const simulation = await createLedgerSimulation(platform);
        for (const step of steps) {
          await simulation.runStep(step);
        }

        await simulation.restartApp();

        expectBalanceMatchesLedger(simulation);
        expectEachAnswerCreditedOnce(simulation);
        expectEachSecondChargedOnce(simulation);
        expectShieldMatchesBalance(simulation);
        expectStartedOverrideCounted(simulation);
        expectStrictModeMatchesTrueTime(simulation);
        simulation.app.phone.closeDatabase();
      },
    );

    await fc.assert(property, {numRuns: SEQUENCE_COUNT, seed: SEED});
  },
  TIMEOUT_MS,
);
