export const getCompanion = async transaction => {
  const [companion] = await transaction.execute(
    'SELECT name, total_pages AS totalPages FROM companion',
  );
  return companion;
};

export const updateCompanionName = (transaction, name) =>
  transaction.execute('UPDATE companion SET name = ?', [name]);

export const addCompanionPages = (transaction, pageCount) =>
  transaction.execute('UPDATE companion SET total_pages = total_pages + ?', [
    pageCount,
  ]);
