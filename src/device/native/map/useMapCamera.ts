import {useEffect, useRef, useState} from 'react';
import type {RefObject} from 'react';
import type MapView from 'react-native-maps';
import type {MapViewProps} from 'react-native-maps';
import type {Camera} from '../../../training/map/camera';
import type {MapCanvasProps} from '../../MapCanvas';
import {cameraOf, latLngOf, regionOf} from './regions';

const GLIDE_MS = 300;

/** Google's camera has our zoom. Apple's has an altitude in its place, so it is given a region. */
export const useMapCamera = (
  {camera, size, onMove}: MapCanvasProps,
  isGoogle: boolean,
): MapViewProps & {ref: RefObject<MapView | null>} => {
  const {x, y, zoom} = camera;
  const ref = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [opening] = useState(() =>
    isGoogle
      ? {initialCamera: {center: latLngOf(camera), zoom, heading: 0, pitch: 0}}
      : {initialRegion: regionOf(camera, size)},
  );
  // Apple's map does not say who moved it.
  const touched = useRef(false);
  const dragged = useRef<Camera>(null);

  useEffect(() => {
    const left = dragged.current;
    if (!ready || (left?.x === x && left.y === y && left.zoom === zoom)) {
      return;
    }
    touched.current = false;
    dragged.current = null;
    if (isGoogle) {
      ref.current?.animateCamera(
        {center: latLngOf({x, y}), zoom},
        {duration: GLIDE_MS},
      );
    } else {
      ref.current?.animateToRegion(regionOf({x, y, zoom}, size), GLIDE_MS);
    }
  }, [x, y, zoom, size, ready, isGoogle]);

  return {
    ...opening,
    ref,
    onMapReady: () => setReady(true),
    onTouchStart: () => {
      touched.current = true;
    },
    onRegionChangeComplete: region => {
      if (touched.current) {
        dragged.current = cameraOf(region, size, x);
        onMove?.(dragged.current);
      }
    },
  };
};
