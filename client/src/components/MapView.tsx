import { MAP_HEIGHT, useTileWatch, type MapProps } from '@waste/frontend';
import { View } from 'react-native';
import { makeStyles, RADIUS } from '../styles/theme';
import { GoogleMap, useCanShowMap } from './map/GoogleMap';
import { MapSketch } from './map/MapSketch';
import { PinList } from './map/PinList';

/** Google's map where the build has a key. Without one, or until tiles come, a drawing above the list of pins. */
export function MapView(props: MapProps) {
  const { pins, position, onPick, hideList, height = MAP_HEIGHT } = props;
  const styles = useStyles();
  const canDraw = pins.length > 0 || Boolean(position);
  const wanted = useCanShowMap() && (canDraw || Boolean(onPick));
  const { tiles, onLoaded } = useTileWatch(wanted);
  const hasMap = wanted && tiles !== 'failed';
  if (!hasMap && !canDraw) return null;

  return (
    <View style={styles.area}>
      <View style={[styles.frame, { height }]}>
        {hasMap && <GoogleMap {...props} onLoaded={onLoaded} />}
        {tiles !== 'loaded' && <MapSketch {...props} height={height} />}
      </View>
      {!hasMap && !hideList && pins.length > 0 && <PinList {...props} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  area: { gap: 12 },
  frame: { overflow: 'hidden', borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
}));
