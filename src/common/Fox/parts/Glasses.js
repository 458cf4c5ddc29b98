import {Circle, G, Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const Glasses = () => (
  <G
    fill={foxColors.white}
    fillOpacity={0.18}
    stroke={foxColors.brown}
    strokeWidth={2.6}>
    <Circle cx={76} cy={89} r={16} />
    <Circle cx={124} cy={89} r={16} />
    <Path d="M92 87q8-5 16 0" fill="none" />
  </G>
);

export default Glasses;
