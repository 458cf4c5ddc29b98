export default {
  strictModeChannel: 'Strict Mode',
  strictModeEnded: {
    title: 'Strict Mode has ended',
    body: 'You saw it through. Reading still opens your apps.',
  },
};
