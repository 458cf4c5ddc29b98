import {Pressable, View} from 'react-native';
import useStyles from './styles';

const Card = ({
  onPress,
  isSelected = false,
  hasPadding = true,
  style,
  ...props
}) => {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    hasPadding && styles.padded,
    isSelected && styles.selected,
    style,
  ];

  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      {...props}
      style={({pressed}) => [cardStyle, pressed && styles.pressed]}
    />
  ) : (
    <View {...props} style={cardStyle} />
  );
};

export default Card;
