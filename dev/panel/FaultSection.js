import {ButtonRow, Section, StateCheckbox} from './controls';

const FaultSection = ({phone: {database, enforcer, network, screenTime}}) => (
  <Section title="Faults">
    <StateCheckbox
      label="Server responds"
      store={network}
      name="isServerReachable"
    />
    <StateCheckbox
      label="Monitoring can start"
      store={screenTime}
      name="canStartMonitoring"
    />
    <StateCheckbox label="Disk is full" store={database} name="isDiskFull" />
    <ButtonRow actions={{'Corrupt native state': enforcer.corruptState}} />
  </Section>
);

export default FaultSection;
