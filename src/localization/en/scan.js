import pluralize from 'localization/pluralize';

export default {
  title: 'Scan Page',
  hint: 'Fill the frame with the page you just read',
  busy: 'Reading your page…',

  chooseBook: 'Which book is this?',
  addBook: 'Add a book',
  premiumRequired: 'Needs Premium',
  formatBookSelector: title => `Book: ${title}`,

  cooldownTitle: 'Enjoy the next page',
  formatCooldownHint: seconds =>
    `Scan again in ${pluralize(seconds, 'second', 'seconds')}`,
  formatLimitMessage: resetTime =>
    `What a day of reading! Scanning opens again at ${resetTime}.`,

  /** Shown under the message of the same code in errors.js. */
  rejectionTips: {
    recognitionFailed: 'Hold your phone steady until the words look sharp.',
    tooLittleText: 'Hold the book flat, in good light.',
    tooMuchText: 'Move closer, so that one page fills the frame.',
    tooLittleProse: "Lists, tables and indexes don't make a good question.",
    duplicatePage: 'This page has earned its minutes. Turn to the next one.',
  },

  camera: {
    shutter: 'Take photo',
    torch: 'Flashlight',
    requestTitle: 'Foxleaf needs your camera',
    requestMessage: 'Photos are read on your phone, then deleted.',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'Turn it on in Settings to scan. Photos never leave your phone.',
    failedTitle: "The camera isn't responding",
    failedMessage: 'Close any other app that is using it, then try again.',
  },
};
