export const PERMISSION_NAMES = {
  ios: ['screenTime', 'camera', 'notifications'],
  android: ['usageAccess', 'overlay', 'battery', 'camera', 'notifications'],
};
const BLOCKING_PERMISSION_NAMES = {
  ios: ['screenTime'],
  android: ['usageAccess', 'overlay'],
};

/** A status is 'notDetermined', 'denied' or 'approved'. */
const createPermissions = ({createStore, dialogs, platform}) => {
  const store = createStore('permissions', {});
  const getStatus = name => store.getState()[name] ?? 'notDetermined';
  const setStatus = (name, status) => store.setState({[name]: status});
  const isApproved = name => getStatus(name) === 'approved';

  return {
    ...store,
    getStatus,
    setStatus,
    isApproved,
    approveAll: () =>
      PERMISSION_NAMES[platform].forEach(name => setStatus(name, 'approved')),
    getAuthorizationStatus: () =>
      BLOCKING_PERMISSION_NAMES[platform]
        .map(getStatus)
        .find(status => status !== 'approved') ?? 'approved',
    requestPermission: async name => {
      // Only Screen Time prompts again after a refusal.
      const canPrompt =
        name === 'screenTime'
          ? !isApproved(name)
          : getStatus(name) === 'notDetermined';
      if (canPrompt) {
        setStatus(
          name,
          (await dialogs.showDialog(name)) ? 'approved' : 'denied',
        );
      }
      return getStatus(name);
    },
  };
};

export default createPermissions;
