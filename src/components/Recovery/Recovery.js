import Button from 'common/Button/Button';
import Fox from 'common/Fox/Fox';
import Screen from 'common/Screen/Screen';
import StateMessage from 'common/StateMessage/StateMessage';
import {TextBodyStrong} from 'common/Text/Text';
import strings from 'localization/strings';

const Recovery = ({title, message, note, onRetry}) => (
  <Screen
    footer={
      <Button label={strings.common.retry} icon="refresh" onPress={onRetry} />
    }>
    <StateMessage
      illustration={<Fox stage={0} mood="sleeping" size={200} />}
      title={title}
      message={message}>
      {note ? (
        <TextBodyStrong color="positive" align="center">
          {note}
        </TextBodyStrong>
      ) : null}
    </StateMessage>
  </Screen>
);

export default Recovery;
