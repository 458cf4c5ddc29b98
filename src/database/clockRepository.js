export const findClock = async transaction => {
  const [row] = await transaction.execute(
    `SELECT wall_time_ms AS wallTimeMs, monotonic_time_ms AS monotonicTimeMs,
       proven_time_ms AS provenTimeMs, offset_ms AS offsetMs,
       is_verified AS isVerified
     FROM trusted_clock`,
  );
  return row ? {...row, isVerified: Boolean(row.isVerified)} : null;
};

export const saveClock = (transaction, clock) =>
  transaction.execute(
    `INSERT OR REPLACE INTO trusted_clock
       (id, wall_time_ms, monotonic_time_ms, proven_time_ms, offset_ms, is_verified)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [
      clock.wallTimeMs,
      clock.monotonicTimeMs,
      clock.provenTimeMs,
      clock.offsetMs,
      Number(clock.isVerified),
    ],
  );
