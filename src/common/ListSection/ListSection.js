import {Children, Fragment} from 'react';
import {View} from 'react-native';
import Card from 'common/Card/Card';
import {TextBodyStrong, TextCaption} from 'common/Text/Text';
import useStyles from './styles';

/** Groups rows in one card, with a separator between direct children. */
const ListSection = ({title, footnote, children, style}) => {
  const styles = useStyles();

  return (
    <View style={[styles.section, style]}>
      {title ? (
        <TextBodyStrong role="heading" style={styles.title}>
          {title}
        </TextBodyStrong>
      ) : null}
      <Card hasPadding={false} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <View style={styles.separator} /> : null}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <TextCaption style={styles.footnote}>{footnote}</TextCaption>
      ) : null}
    </View>
  );
};

export default ListSection;
