import common from './common';

export default {
  formatStep: (stepNumber, stepCount) => `Step ${stepNumber} of ${stepCount}`,
  formatShortStep: (stepNumber, stepCount) => `${stepNumber} of ${stepCount}`,

  intro: {
    title: 'Pages open your apps',
    read: {
      title: 'Read',
      subtitle: 'Scan the page you just finished.',
    },
    earn: {
      title: 'Earn',
      formatSubtitle: minutes =>
        `A right answer earns ${common.formatMinutes(minutes)}.`,
    },
    scroll: {
      title: 'Scroll',
      subtitle: 'Apps open until the time is spent.',
    },
  },

  screenTime: {
    title: 'Turn on blocking',
    message:
      "Foxleaf uses Apple's Screen Time.\nYour activity stays on this phone.",
    refusedTitle: 'Screen Time is off',
    refusedMessage:
      "Blocking can't work without it. Try again, or turn it on in Settings.",
  },

  permissions: {
    title: 'Permissions',
    setupTitle: 'Turn on blocking',
    setupMessage: 'Tap each one, then switch on Foxleaf.',
    pausedTitle: 'Blocking is paused',
    readyTitle: 'Blocking is ready',
    readyMessage: 'Your activity stays on this phone.',
    required: 'Needed for blocking',
    recommended: 'Recommended',
    allow: 'Allow',
    settings: 'Settings',
    formatStatus: (title, isGranted) =>
      `${title}, ${isGranted ? 'allowed' : 'not allowed'}`,
    screenTime: {title: 'Screen Time', reason: 'Locks and opens your apps.'},
    usageAccess: {
      title: 'Usage access',
      reason: 'Counts time in your apps.',
      action: 'Allow usage access',
    },
    overlay: {
      title: 'Display over other apps',
      reason: 'Covers a locked app.',
      action: 'Allow display over apps',
    },
    battery: {
      title: 'Unrestricted battery',
      reason: 'Keeps blocking on all day.',
    },
    notifications: {
      title: 'Notifications',
      reason: 'Tells you when time is up.',
    },
  },

  vendorAdvice: {
    title: 'Keep it running',
    xiaomi:
      'In Foxleaf\'s settings, turn on Autostart. Then, under Other permissions, allow "Display pop-up windows while running in the background".',
    samsung:
      'Samsung puts apps to sleep after three quiet days. In Battery, open Background usage limits and add Foxleaf to "Never sleeping apps".',
    huawei:
      'In Battery, open App launch, set Foxleaf to "Manage manually" and leave all three switches on.',
    oppo: "In Foxleaf's settings, open Battery usage, then allow background activity and auto launch.",
    vivo: "In Foxleaf's settings, turn on Autostart and allow high background power use.",
  },

  apps: {
    title: 'Choose apps to lock',
    message: 'Start with the ones you open most.\nYou can change them later.',
    choose: 'Choose apps',
    emptyTitle: 'Nothing chosen yet',
    emptySubtitle: 'Apps, or whole categories.',
    chosenSubtitle: 'Locked until you read.',
  },

  camera: {
    title: 'Scan what you read',
    message: 'Foxleaf uses the camera to ask you one question about the page.',
    privacyTitle: 'Photos stay private',
    privacySubtitle: 'Each is read on this phone, then deleted.',
    deniedTitle: 'The camera is off',
    deniedMessage:
      "You'll need it to earn time. Turn it on now, or at your first scan.",
  },

  name: {
    title: 'Name your fox',
    message: 'It grows with every page you finish.',
    label: "Fox's name",
    placeholder: 'Type or pick one',
    suggestions: ['Juniper', 'Maple', 'Fable'],
    finish: 'Start reading',
  },
};
