import {format} from 'date-fns/format';
import {LAUNCHER} from '../phone/createAppSwitcher';
import useStoreState from '../preview/useStoreState';
import ForegroundApp from './ForegroundApp';
import SystemDialog from './SystemDialog';

/** Draws everything on the phone's screen that is not Foxleaf. */
const SystemUi = ({phone}) => {
  const {delivered} = useStoreState(phone.notifications);
  const {isOnline} = useStoreState(phone.network);

  return (
    <>
      <ForegroundApp phone={phone} />
      <SystemDialog phone={phone} />
      <div className="status-bar">
        <span>{format(phone.clock.readClock().wallTimeMs, 'h:mm')}</span>
        <span>{isOnline ? '5G' : 'Offline'}</span>
      </div>
      {delivered.length > 0 && (
        <div className="notification" key={delivered.length}>
          <strong>Foxleaf</strong>
          {delivered.at(-1).title}
        </div>
      )}
      <button
        className="home-bar"
        aria-label="Home gesture"
        onClick={() => phone.apps.openApp(LAUNCHER)}
      />
    </>
  );
};

export default SystemUi;
