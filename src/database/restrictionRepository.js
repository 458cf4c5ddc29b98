/** Returns the restrictions by name. One that never started is absent. */
export const getRestrictions = async transaction => {
  const rows = await transaction.execute(
    `SELECT name, started_at AS startedAt, expires_at AS expiresAt,
       used_count AS usedCount, is_provisional AS isProvisional
     FROM restrictions`,
  );
  return Object.fromEntries(
    rows.map(({name, ...row}) => [
      name,
      {...row, isProvisional: Boolean(row.isProvisional)},
    ]),
  );
};

export const saveRestriction = (transaction, name, restriction) =>
  transaction.execute(
    `INSERT OR REPLACE INTO restrictions
       (name, started_at, expires_at, used_count, is_provisional)
     VALUES (?, ?, ?, ?, ?)`,
    [
      name,
      restriction.startedAt,
      restriction.expiresAt,
      restriction.usedCount,
      Number(restriction.isProvisional),
    ],
  );

export const decrementUsedCount = (transaction, name) =>
  transaction.execute(
    'UPDATE restrictions SET used_count = used_count - 1 WHERE name = ?',
    [name],
  );
