export const getSettings = async transaction => {
  const [row] = await transaction.execute('SELECT * FROM block_settings');
  return {
    selectionToken: row.selection_token,
    selectionSummary: {
      applicationCount: row.application_count,
      categoryCount: row.category_count,
      webDomainCount: row.web_domain_count,
    },
    isSelectionVoided: Boolean(row.is_selection_voided),
    dailyGoalPages: row.daily_goal_pages,
    secondsPerPage: row.seconds_per_page,
  };
};

export const updateSelection = (transaction, selectionToken, summary) =>
  transaction.execute(
    `UPDATE block_settings
     SET selection_token = ?, application_count = ?, category_count = ?,
       web_domain_count = ?, is_selection_voided = 0`,
    [
      selectionToken,
      summary.applicationCount,
      summary.categoryCount,
      summary.webDomainCount,
    ],
  );

export const markSelectionVoided = transaction =>
  transaction.execute(
    `UPDATE block_settings SET is_selection_voided = 1
     WHERE selection_token IS NOT NULL`,
  );

export const updateDailyGoal = (transaction, dailyGoalPages) =>
  transaction.execute('UPDATE block_settings SET daily_goal_pages = ?', [
    dailyGoalPages,
  ]);
