import axios from 'axios';
import {createCamera} from '../camera/createCamera';
import {createTextRecognizer} from '../camera/createTextRecognizer';
import openBrowserDatabase from '../database/openBrowserDatabase';
import createPhone from '../phone/createPhone';

// Shorter than the real timeouts, but long enough to show the pending state.
const SIMULATED_TIMEOUT_MS = 3000;

const createBrowserPhone = async platform =>
  createPhone({
    platform,
    storage: localStorage,
    getHostTime: Date.now,
    waitForTimeout: () =>
      new Promise(resolve => setTimeout(resolve, SIMULATED_TIMEOUT_MS)),
    database: await openBrowserDatabase(platform),
    createCamera,
    textRecognizer: createTextRecognizer(),
    server: {baseUrl: process.env.API_URL, adapter: axios.getAdapter('xhr')},
  });

export default createBrowserPhone;
