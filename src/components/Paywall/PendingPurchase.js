import IconHalo from 'common/IconHalo/IconHalo';
import StateMessage from 'common/StateMessage/StateMessage';
import useIsShortWindow from 'hooks/useIsShortWindow';
import strings from 'localization/strings';

const PendingPurchase = () => {
  const iconSize = useIsShortWindow() ? 64 : 112;

  return (
    <StateMessage
      illustration={
        <IconHalo icon="timer-sand" tone="warning" size={iconSize} />
      }
      title={strings.paywall.pendingTitle}
      message={strings.paywall.pendingMessage}
    />
  );
};

export default PendingPurchase;
