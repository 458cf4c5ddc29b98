import {Image, StyleSheet, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextBook} from 'common/Text/Text';
import {getCoverColor, getCoverInitial} from './coverArt';
import useStyles from './styles';

const HEIGHT_RATIO = 1.38;

/** The drawn cover shows until `coverUrl` loads, and stays if loading fails. */
const BookCover = ({title, coverUrl, width = 42, style}) => {
  const styles = useStyles();
  const initial = getCoverInitial(title);
  const fontSize = Math.round(width * 0.54);
  const coverStyle = {
    width,
    height: Math.round(width * HEIGHT_RATIO),
    borderTopRightRadius: width / 7,
    borderBottomRightRadius: width / 7,
    backgroundColor: getCoverColor(title),
  };

  return (
    <View aria-hidden style={[styles.cover, coverStyle, style]}>
      <View style={styles.spine} />
      <View style={styles.front}>
        {initial ? (
          <TextBook
            color="onCover"
            maxFontSizeMultiplier={1.2}
            style={{fontSize, lineHeight: fontSize * 1.5}}>
            {initial}
          </TextBook>
        ) : (
          <Icon name="leaf" size={fontSize} color="onCover" />
        )}
      </View>
      {coverUrl ? (
        <Image
          key={coverUrl}
          accessibilityIgnoresInvertColors
          source={{uri: coverUrl}}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

export default BookCover;
