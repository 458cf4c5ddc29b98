import NativeScreenTime from './specs/NativeScreenTime';

export default {
  readClock: () => {
    const {wallTimeMs, monotonicTimeMs} = NativeScreenTime.readClock();
    return {
      wallTimeMs: Math.round(wallTimeMs),
      monotonicTimeMs: Math.round(monotonicTimeMs),
    };
  },
};
