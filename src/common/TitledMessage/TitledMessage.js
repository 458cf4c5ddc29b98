import {TextBody, TextHeading, TextTitle} from 'common/Text/Text';

const TitledMessage = ({title, message, isLarge = false}) => {
  const Title = isLarge ? TextTitle : TextHeading;

  return (
    <>
      <Title role="heading" align="center">
        {title}
      </Title>
      {message ? (
        <TextBody color="textMuted" align="center">
          {message}
        </TextBody>
      ) : null}
    </>
  );
};

export default TitledMessage;
