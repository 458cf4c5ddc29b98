const createNotifications = ({createStore, clock, permissions}) => {
  const store = createStore('notifications', {delivered: [], scheduled: []});
  const {getState, setState} = store;

  const postNotification = ({id, title, body}) => {
    if (permissions.isApproved('notifications')) {
      const {wallTimeMs} = clock.readClock();
      setState({
        delivered: [...getState().delivered, {id, title, body, wallTimeMs}],
      });
    }
  };

  const removeScheduled = notificationId =>
    setState({
      scheduled: getState().scheduled.filter(({id}) => id !== notificationId),
    });

  return {
    ...store,
    postNotification,
    deliverDueNotifications: () => {
      for (const notification of getState().scheduled) {
        if (notification.wallTimeMs <= clock.readClock().wallTimeMs) {
          removeScheduled(notification.id);
          postNotification(notification);
        }
      }
    },
    service: {
      getPermissionStatus: async () => permissions.getStatus('notifications'),
      requestPermission: () => permissions.requestPermission('notifications'),
      displayNotification: async notification => postNotification(notification),
      scheduleNotification: async (notification, wallTimeMs) => {
        removeScheduled(notification.id);
        setState({
          scheduled: [...getState().scheduled, {...notification, wallTimeMs}],
        });
      },
      isNotificationScheduled: async notificationId =>
        getState().scheduled.some(({id}) => id === notificationId),
      cancelNotification: async notificationId =>
        removeScheduled(notificationId),
    },
  };
};

export default createNotifications;
