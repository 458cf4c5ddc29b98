/**
 * Wraps `services`. After `crashAfterCalls(callCount)`, every SQLite and native
 * call beyond `callCount` fails without effect, as in a killed process.
 */
const createCrashingServices = services => {
  let remainingCallCount = Infinity;

  const injectCrash =
    method =>
    async (...args) => {
      if (remainingCallCount-- <= 0) {
        throw Object.assign(new Error('Simulated crash'), {code: 'crash'});
      }
      return method(...args);
    };

  const {database, screenTime} = services;
  return {
    crashAfterCalls: callCount => {
      remainingCallCount = callCount;
    },
    services: {
      ...services,
      database: {
        openConnection: async () => ({
          execute: injectCrash((await database.openConnection()).execute),
        }),
      },
      screenTime: {
        ...screenTime,
        getStatus: injectCrash(screenTime.getStatus),
        applyPolicy: injectCrash(screenTime.applyPolicy),
        clearPolicy: injectCrash(screenTime.clearPolicy),
      },
    },
  };
};

export default createCrashingServices;
