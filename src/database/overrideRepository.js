/** Returns the pending or running override, or null. */
export const findOpenOverride = async transaction => {
  const [override] = await transaction.execute(
    `SELECT id, duration_seconds AS durationSeconds, status
     FROM overrides WHERE status IN ('pending', 'running')`,
  );
  return override ?? null;
};

export const isOverrideConfirmed = async (transaction, overrideId) => {
  const rows = await transaction.execute(
    "SELECT id FROM overrides WHERE id = ? AND status <> 'pending'",
    [overrideId],
  );
  return rows.length > 0;
};

export const insertPendingOverride = (transaction, override) =>
  transaction.execute(
    `INSERT INTO overrides (id, started_at, duration_seconds, day, status)
     VALUES (?, ?, ?, ?, 'pending')`,
    [override.id, override.startedAt, override.durationSeconds, override.day],
  );

export const updateOverrideStatus = (transaction, overrideId, status) =>
  transaction.execute('UPDATE overrides SET status = ? WHERE id = ?', [
    status,
    overrideId,
  ]);

export const deleteOverride = (transaction, overrideId) =>
  transaction.execute('DELETE FROM overrides WHERE id = ?', [overrideId]);
