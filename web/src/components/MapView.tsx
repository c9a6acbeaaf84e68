import { Box } from '@mui/material';
import { MAP_HEIGHT, useRead, useTileWatch, type MapProps } from '@waste/frontend';
import { lazy, Suspense, useEffect, type ComponentType } from 'react';
import type { GoogleMapProps } from './map/GoogleMap';
import { MapSketch } from './map/MapSketch';
import { PinList } from './map/PinList';

function NotLoaded({ onFailed }: GoogleMapProps) {
  useEffect(onFailed, [onFailed]);
  return null;
}
const GoogleMap = lazy<ComponentType<GoogleMapProps>>(() =>
  import('./map/GoogleMap').catch(() => ({ default: NotLoaded })),
);

/** Google's map where the server has a key. Without one, or until tiles come, a drawing above the list of pins. */
export function MapView(props: MapProps) {
  const { pins, position, onPick, hideList, height = MAP_HEIGHT } = props;
  const apiKey = useRead('getServerInfo', {}).data?.mapsApiKey;
  const canDraw = pins.length > 0 || Boolean(position);
  const wanted = Boolean(apiKey) && (canDraw || Boolean(onPick));
  const { tiles, onLoaded, onFailed } = useTileWatch(wanted);
  const hasMap = wanted && tiles !== 'failed';
  if (!hasMap && !canDraw) return null;

  return (
    <div>
      <Box
        sx={{
          position: 'relative',
          height,
          overflow: 'hidden',
          borderRadius: '16px',
          border: 1,
          borderColor: 'divider',
        }}
      >
        {hasMap && apiKey && (
          <Suspense>
            <GoogleMap {...props} apiKey={apiKey} onLoaded={onLoaded} onFailed={onFailed} />
          </Suspense>
        )}
        {tiles !== 'loaded' && <MapSketch {...props} height={height} />}
      </Box>
      {!hasMap && !hideList && <PinList {...props} />}
    </div>
  );
}
