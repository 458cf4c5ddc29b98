/**
 * Inserts a heading row before each day's scans. The last heading has no
 * `pageCount` unless `isComplete`, because the next page can continue its day.
 */
const createHistoryRows = (scans, isComplete) => {
  const rows = [];
  let heading = null;
  for (const scan of scans) {
    if (scan.day !== heading?.day) {
      heading = {type: 'heading', key: scan.day, day: scan.day, pageCount: 0};
      rows.push(heading);
    }
    heading.pageCount += 1;
    rows.push({type: 'scan', key: scan.id, scan});
  }
  if (heading && !isComplete) {
    heading.pageCount = null;
  }
  return rows;
};

export default createHistoryRows;
