import {View} from 'react-native';
import Entrance from 'common/Entrance/Entrance';
import useStyles from './styles';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

const Viewfinder = ({overlay, children}) => {
  const styles = useStyles();

  return (
    <View style={styles.viewfinder}>
      {CORNERS.map(corner => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
      <View style={styles.preview}>
        {children}
        {overlay ? <Entrance style={styles.overlay}>{overlay}</Entrance> : null}
      </View>
    </View>
  );
};

export default Viewfinder;
