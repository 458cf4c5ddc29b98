import createStateStore from './createStateStore';

/**
 * Simulates system dialogs. The permission dialogs 'camera', 'notifications' and
 * 'screenTime' respond with a boolean; 'picker' with a selection token or null.
 */
const createDialogs = () => {
  const store = createStateStore({dialog: null});
  const presetResponses = new Map();

  return {
    ...store,
    /** Answers every later dialog called `name` without showing it. */
    presetResponse: (name, response) => {
      presetResponses.set(name, response);
    },
    showDialog: async (name, payload) => {
      if (presetResponses.has(name)) {
        return presetResponses.get(name);
      }
      const response = await new Promise(sendResponse =>
        store.setState({dialog: {name, payload, sendResponse}}),
      );
      store.setState({dialog: null});
      return response;
    },
  };
};

export default createDialogs;
