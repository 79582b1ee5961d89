import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  type MapStyleElement,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import { PositionMarker, StartMarker } from '@/components/map/MapMarkers';
import { COLORS, FIXED_COLORS } from '@/constants/theme';

import type { MapViewProps } from '../map';
import { convertPointToLatLng, getViewportCoordinates, isPointInBounds } from './mapViewport';

const EDGE_PADDING = { top: 36, right: 36, bottom: 36, left: 36 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const ACCURACY_FILL_COLOR = `${FIXED_COLORS.primary}2E`;
const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: COLORS.dark.muted }] },
  { elementType: 'labels.text.fill', stylers: [{ color: COLORS.dark.secondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: COLORS.dark.background }] },
  ...Object.entries({
    'poi.park': COLORS.dark['success-soft'],
    road: COLORS.dark.outline,
    water: COLORS.dark['primary-soft'],
  }).map(([featureType, color]) => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  })),
];

export function GoogleMapView({
  startPoint,
  track = [],
  lastPosition,
  isInteractive = false,
  onSelectPoint,
  topInset = 0,
  bottomInset = 0,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const hasInteracted = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const [height, setHeight] = useState(0);
  const isDark = useColorScheme() === 'dark';
  // Android throws on camera and padding calls before the map is ready and laid out.
  const isReady = isMapReady && height > 0;
  const points = [startPoint, ...track, lastPosition].filter((point) => point != null);
  const pointsKey = JSON.stringify(points);

  const fitViewport = useEffectEvent(async (map: MapView) => {
    if (points.length === 0) return;
    // After a gesture, only a selected point that is out of view moves the viewport.
    if (hasInteracted.current) {
      if (!onSelectPoint || !startPoint) return;
      if (isPointInBounds(startPoint, await map.getMapBoundaries())) return;
    }
    map.fitToCoordinates(getViewportCoordinates(points), {
      edgePadding: EDGE_PADDING,
      animated: false,
    });
  });

  useEffect(() => {
    if (isReady && mapRef.current) void fitViewport(mapRef.current);
  }, [isReady, pointsKey, height, topInset, bottomInset]);

  const selectCoordinate = ({ latitude, longitude }: LatLng): void => {
    if (!onSelectPoint) return;
    hasInteracted.current = true;
    onSelectPoint({ lat: latitude, lon: longitude });
  };

  return (
    <View
      className="flex-1"
      pointerEvents={isInteractive || onSelectPoint ? 'auto' : 'none'}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        // Google applies a custom style only to the standard map type.
        mapType={isDark ? 'standard' : 'terrain'}
        customMapStyle={isDark ? DARK_MAP_STYLE : []}
        mapPadding={isReady ? { top: topInset, right: 0, bottom: bottomInset, left: 0 } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={(_region, { isGesture }) => {
          if (isGesture) hasInteracted.current = true;
        }}
        onPress={(event) => selectCoordinate(event.nativeEvent.coordinate)}
        onPoiClick={(event) => selectCoordinate(event.nativeEvent.coordinate)}
      >
        {track.length > 1 && (
          <Polyline
            coordinates={track.map(convertPointToLatLng)}
            strokeColor={FIXED_COLORS.primary}
            strokeWidth={4}
          />
        )}
        {startPoint && (
          <Marker coordinate={convertPointToLatLng(startPoint)} anchor={CENTER_ANCHOR}>
            <StartMarker />
          </Marker>
        )}
        {lastPosition && (
          <>
            <Circle
              center={convertPointToLatLng(lastPosition)}
              radius={lastPosition.accuracy_m}
              fillColor={ACCURACY_FILL_COLOR}
              strokeColor="transparent"
            />
            <Marker
              coordinate={convertPointToLatLng(lastPosition)}
              anchor={CENTER_ANCHOR}
              zIndex={1}
            >
              <PositionMarker />
            </Marker>
          </>
        )}
      </MapView>
    </View>
  );
}
