import { useNetInfo } from '@react-native-community/netinfo';
import type { Point } from '@waste/core';
import { onePerPlace, pointsToFit, viewOf, type MapProps } from '@waste/frontend';
import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import NativeMap, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { makeStyles, useColors } from '../../styles/theme';
import { PinBadge } from './PinList';

/** Leaves room around the outermost pins. */
const ROOM = 1.4;
const CENTRE = { x: 0.5, y: 0.5 };
const toCoordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** Google's SDK stops the whole app if it is mounted without a key. */
export function useCanShowMap(): boolean {
  return useNetInfo().isConnected !== false && Constants.expoConfig?.extra?.hasMapsKey === true;
}

export function GoogleMap({ onLoaded, ...props }: MapProps & { onLoaded: () => void }): ReactNode {
  const { pins, line, position, onPinPress, onPick } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const map = useRef<NativeMap>(null);
  const [isReady, setReady] = useState(false);
  const { lat = 20, lng = 0, latSpan = 80, lngSpan = 80 } = viewOf(pointsToFit(props)) ?? {};
  const region = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latSpan * ROOM, longitudeDelta: lngSpan * ROOM }),
    [lat, lng, latSpan, lngSpan],
  );
  // Only when its points move, so that a live update never undoes the user's own panning.
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(region);
  }, [isReady, region]);

  return (
    <NativeMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={onLoaded}
      onPress={({ nativeEvent: { coordinate } }) => onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
    >
      {line && <Polyline coordinates={line.map(toCoordinate)} strokeColor={colors.action} strokeWidth={4} />}
      {onePerPlace(pins).map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toCoordinate(pin)}
          anchor={CENTRE}
          title={pin.title}
          description={pin.subtitle}
          onCalloutPress={() => onPinPress?.(pin.id)}
        >
          <PinBadge pin={pin} />
        </Marker>
      ))}
      {position && (
        <Marker coordinate={toCoordinate(position)} anchor={CENTRE} title={t('Your position')}>
          <View style={styles.position} />
        </Marker>
      )}
    </NativeMap>
  );
}

const useStyles = makeStyles((colors) => ({
  position: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.tones.underWay.solid,
  },
}));
