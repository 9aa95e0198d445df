import type {LatLng, Region} from 'react-native-maps';
import {boxSeenBy} from '../../../training/map/camera';
import type {Camera, Size} from '../../../training/map/camera';
import {positionOf, spotOf, worldPoints} from '../../../training/map/mercator';
import type {Spot} from '../../../training/map/mercator';

export const latLngOf = (spot: Spot): LatLng => {
  const {lat, lon} = positionOf(spot);
  return {latitude: lat, longitude: lon};
};

export const regionOf = (camera: Camera, size: Size): Region => {
  const {left, top, right, bottom} = boxSeenBy(camera, size);
  const latitudeAt = (y: number): number => positionOf({x: 0, y}).lat;
  return {
    ...latLngOf(camera),
    latitudeDelta: latitudeAt(top) - latitudeAt(bottom),
    longitudeDelta: Math.min(right - left, 1) * 360,
  };
};

/** `nearX` keeps the camera in the same repeat of the world as the track. */
export const cameraOf = (
  {latitude, longitude, longitudeDelta}: Region,
  {width}: Size,
  nearX: number,
): Camera => {
  // Across the date line Android reports east minus west, which is below 0.
  const degrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    ...spotOf({lat: latitude, lon: longitude}, nearX),
    zoom: Math.log2((width * 360) / degrees / worldPoints(0)),
  };
};
