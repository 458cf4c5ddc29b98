const INITIAL_UPTIME_MS = 3600 * 1000;

/** Simulates the true time, and the phone's wall and monotonic clocks. */
const createClock = ({createStore, getHostTime}) => {
  const store = createStore('clock', {
    skippedMs: 0,
    wallOffsetMs: 0,
    bootTimeMs: getHostTime() - INITIAL_UPTIME_MS,
  });
  const {getState, setState} = store;
  const getTrueTime = () => getHostTime() + getState().skippedMs;

  return {
    ...store,
    getTrueTime,
    readClock: () => {
      const trueTimeMs = getTrueTime();
      return {
        wallTimeMs: trueTimeMs + getState().wallOffsetMs,
        monotonicTimeMs: trueTimeMs - getState().bootTimeMs,
      };
    },
    skipTime: seconds =>
      setState({skippedMs: getState().skippedMs + seconds * 1000}),
    shiftWallClock: seconds =>
      setState({wallOffsetMs: getState().wallOffsetMs + seconds * 1000}),
    resetMonotonicClock: () => setState({bootTimeMs: getTrueTime()}),
  };
};

export default createClock;
