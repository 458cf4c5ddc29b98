import {useEffect, useReducer, useState} from 'react';
import SystemUi from '../system/SystemUi';
import AccountSection from './AccountSection';
import CameraSection from './CameraSection';
import DeviceSection from './DeviceSection';
import FaultSection from './FaultSection';
import InboxSection from './InboxSection';
import PermissionSection from './PermissionSection';
import TimeSection from './TimeSection';
import UsageSection from './UsageSection';

const usePhone = () => {
  const [phone, setPhone] = useState(null);
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const handleMessage = ({data, source}) => {
      if (data === 'phoneReady') {
        setPhone(source.preview.phone);
      }
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  useEffect(() => {
    const intervalId = setInterval(() => {
      phone?.handleHostSecond();
      // The clocks on screen follow the host's time, which no store reports.
      forceRender();
    }, 1000);
    return () => clearInterval(intervalId);
  }, [phone]);

  return phone;
};

// The app runs in an iframe so that its window has the size of a phone.
const Simulator = () => {
  const phone = usePhone();

  return (
    <main className="simulator">
      <div className="phone">
        <iframe title="Foxleaf" src={`/phone.html${location.search}`} />
        {phone && <SystemUi phone={phone} />}
      </div>
      <aside className="panel" aria-label="Phone simulator">
        {phone && (
          <>
            <InboxSection phone={phone} />
            <UsageSection phone={phone} />
            <CameraSection phone={phone} />
            <TimeSection phone={phone} />
            <DeviceSection phone={phone} />
            <PermissionSection phone={phone} />
            <AccountSection phone={phone} />
            <FaultSection phone={phone} />
          </>
        )}
      </aside>
    </main>
  );
};

export default Simulator;
