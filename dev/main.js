// The preview's entry point: the counterpart of index.js, with stand-in services.
import {createRoot} from 'react-dom/client';
import readOpenChoices from './fixtures/readOpenChoices';
import seedApp from './fixtures/seedApp';
import createBrowserPhone from './preview/createBrowserPhone';
import PhoneScreen from './preview/PhoneScreen';

const platform = new URLSearchParams(location.search).get('platform') ?? 'ios';

createBrowserPhone(platform).then(phone => {
  // The panel and the Playwright tests control the phone through this object.
  window.preview = {phone, readOpenChoices, seedApp};
  window.parent.postMessage('phoneReady');
  createRoot(document.getElementById('root')).render(
    <PhoneScreen phone={phone} />,
  );
});
