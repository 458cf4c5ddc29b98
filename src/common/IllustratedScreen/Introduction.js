import {View} from 'react-native';
import {TextBody, TextCaption, TextHeading, TextTitle} from 'common/Text/Text';
import styles from './styles';
import useIsCompactHeight from './useIsCompactHeight';

const Introduction = ({title, message}) => {
  const isCompactHeight = useIsCompactHeight();
  const Title = isCompactHeight ? TextHeading : TextTitle;
  const Message = isCompactHeight ? TextCaption : TextBody;

  return (
    <View
      style={
        isCompactHeight ? styles.compactIntroduction : styles.introduction
      }>
      <Title role="heading" align="center">
        {title}
      </Title>
      {message ? (
        <Message color="textMuted" align="center">
          {message}
        </Message>
      ) : null}
    </View>
  );
};

export default Introduction;
