import {Text} from 'react-native';
import useTheme from 'theme/useTheme';
import styles from './styles';

export const MAX_BALANCE_FONT_SCALE = 1.15;

const ThemedText = ({variant, color = 'text', align, style, ...props}) => {
  const {colors} = useTheme();

  return (
    <Text
      {...props}
      style={[
        styles.text,
        styles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
};

// The two display sizes limit their scaling so that a word fits 320 points.
export const TextBalance = props => (
  <ThemedText
    variant="balance"
    maxFontSizeMultiplier={MAX_BALANCE_FONT_SCALE}
    {...props}
  />
);

export const TextTitle = props => (
  <ThemedText variant="title" maxFontSizeMultiplier={1.6} {...props} />
);

export const TextHeading = props => <ThemedText variant="heading" {...props} />;

export const TextSubheading = props => (
  <ThemedText variant="subheading" {...props} />
);

export const TextBodyLarge = props => (
  <ThemedText variant="bodyLarge" {...props} />
);

export const TextBodyStrong = props => (
  <ThemedText variant="bodyStrong" {...props} />
);

export const TextBodyMedium = props => (
  <ThemedText variant="bodyMedium" {...props} />
);

export const TextBody = props => <ThemedText variant="body" {...props} />;

export const TextLabel = props => <ThemedText variant="label" {...props} />;

export const TextCaption = props => (
  <ThemedText variant="caption" color="textMuted" {...props} />
);

export const TextBook = props => <ThemedText variant="book" {...props} />;
