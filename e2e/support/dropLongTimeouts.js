/** Keeps a transient state on screen: later timeouts above `maxDelayMs` never fire. */
const dropLongTimeouts = (page, maxDelayMs) =>
  page.evaluate(limitMs => {
    const originalSetTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs > limitMs ? 0 : originalSetTimeout(callback, delayMs, ...args);
  }, maxDelayMs);

module.exports = {dropLongTimeouts};
