export default {
  launchFailedTitle: "Couldn't open your reading history",
  launchFailedMessage:
    'Nothing was deleted. Free up some space or restart your phone, then try again.',
  formatLastBalance: balance => `Your last balance was ${balance}`,
  crashTitle: 'Foxleaf lost its place',
  crashMessage: 'Your pages and minutes are safe, and blocking is still on.',
};
