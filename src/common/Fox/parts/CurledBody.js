import {Ellipse} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const CurledBody = () => (
  <Ellipse cx={112} cy={152} rx={42} ry={24} fill={foxColors.fur} />
);

export default CurledBody;
