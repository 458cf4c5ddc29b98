import {LAUNCHER} from '../phone/createAppSwitcher';
import {FOXLEAF_APP} from './Launcher';

const Shield = ({phone: {apps}}) => (
  <div className="system-screen shield">
    <img src={FOXLEAF_APP.iconUri} alt="" />
    <h1>Read a page to unlock</h1>
    <p>One page opens your apps for 2 minutes.</p>
    <button
      className="primary"
      onClick={() => apps.openDeepLink('foxleaf://scan')}>
      Scan a page
    </button>
    <button onClick={() => apps.openApp(LAUNCHER)}>Close</button>
  </div>
);

export default Shield;
