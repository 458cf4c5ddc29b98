import common from './common';
import home from './home';

const STATUS_LABELS = {
  reached: 'reached',
  current: 'current stage',
  upcoming: 'still to come',
};

export default {
  rename: 'Rename your fox',
  formatPagesRead: count => `${common.formatPages(count)} read`,
  formatPagesToStage: (count, stage) =>
    `${count} more to ${home.stageNames[stage]}`,
  formatStageLabel: (stage, pageCount, status) =>
    `${home.stageNames[stage]}, ${common.formatPages(pageCount)}, ${STATUS_LABELS[status]}`,
};
