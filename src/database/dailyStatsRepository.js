// Each row stores the length of the streak that ends on its day, so reading the
// current or best streak does not depend on the size of the history.

const STATS_COLUMNS = `day, page_count AS pageCount, earned_seconds AS earnedSeconds,
  spent_seconds AS spentSeconds, goal_pages AS goalPages, streak_length AS streakLength`;

const toDailyStats = row => ({
  ...row,
  isGoalMet: row.pageCount >= row.goalPages,
});

export const listDailyStats = async (transaction, firstDay) => {
  const rows = await transaction.execute(
    `SELECT ${STATS_COLUMNS} FROM daily_stats WHERE day >= ? ORDER BY day`,
    [firstDay],
  );
  return rows.map(toDailyStats);
};

export const getBestStreak = async transaction => {
  const [{bestStreak}] = await transaction.execute(
    'SELECT MAX(streak_length) AS bestStreak FROM daily_stats',
  );
  return bestStreak ?? 0;
};

const getPreviousStreakLength = async (transaction, day) => {
  const [row] = await transaction.execute(
    "SELECT streak_length FROM daily_stats WHERE day = date(?, '-1 day')",
    [day],
  );
  return row?.streak_length ?? 0;
};

const updateStreakLengths = async (transaction, day) => {
  const [row] = await transaction.execute(
    `SELECT ${STATS_COLUMNS} FROM daily_stats WHERE day = ?`,
    [day],
  );
  const {isGoalMet, streakLength} = toDailyStats(row);
  const wasGoalMet = streakLength > 0;
  if (isGoalMet === wasGoalMet) {
    return;
  }
  const newLength = isGoalMet
    ? (await getPreviousStreakLength(transaction, day)) + 1
    : 0;
  // The condition selects `day` and the unbroken run of met days after it.
  await transaction.execute(
    `UPDATE daily_stats SET streak_length = ? + julianday(day) - julianday(?)
     WHERE day >= ? AND streak_length >= julianday(day) - julianday(?)`,
    [newLength, day, day, day],
  );
};

export const addDailyStats = async (
  transaction,
  day,
  {pageCount = 0, earnedSeconds = 0, spentSeconds = 0},
) => {
  await transaction.execute(
    `INSERT OR IGNORE INTO daily_stats (day, goal_pages)
     SELECT ?, daily_goal_pages FROM block_settings`,
    [day],
  );
  await transaction.execute(
    `UPDATE daily_stats
     SET page_count = page_count + ?, earned_seconds = earned_seconds + ?,
       spent_seconds = spent_seconds + ?
     WHERE day = ?`,
    [pageCount, earnedSeconds, spentSeconds, day],
  );
  await updateStreakLengths(transaction, day);
};

/** Days after `firstDay` exist when the phone has moved to an earlier time zone. */
export const updateGoalFromDay = async (transaction, firstDay, goalPages) => {
  await transaction.execute(
    'UPDATE daily_stats SET goal_pages = ? WHERE day >= ?',
    [goalPages, firstDay],
  );
  for (const {day} of await listDailyStats(transaction, firstDay)) {
    await updateStreakLengths(transaction, day);
  }
};
