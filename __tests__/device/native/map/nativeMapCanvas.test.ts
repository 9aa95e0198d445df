import {createElement} from 'react';
import {act, create} from 'react-test-renderer';
import {nativeMapCanvas} from '../../../../src/device/native/map/nativeMapCanvas';
import {cameraOf, regionOf} from '../../../../src/device/native/map/regions';

Object.assign(global, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

const MAPS = {
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
};
const SIZE = {width: 256, height: 128};
const SCENE = {
  camera: {x: 0.75, y: 0.5, zoom: 10},
  size: SIZE,
  layers: [{name: 'world', format: 'png', tileSize: 1024, maxLevel: 4}],
  lineGroups: [
    [
      {
        spots: [
          {x: 0.5, y: 0.5},
          {x: 1.25, y: 0.5},
        ],
        color: 'navy',
        width: 4,
        cap: 'round',
      },
    ],
  ],
  marks: [],
};

const show = async (isGoogle, props) => {
  const Canvas = nativeMapCanvas(MAPS, {
    isGoogle,
    tiles: Promise.resolve('/My app/tiles'),
  });
  const map = {animateCamera: jest.fn(), animateToRegion: jest.fn()};
  const element = changes =>
    createElement(Canvas, {...SCENE, ...props, ...changes});
  const tree = await act(async () =>
    create(element(), {createNodeMock: () => map}),
  );
  const propsOf = type => tree.root.findAllByType(type).map(node => node.props);
  await act(async () => propsOf('MapView')[0].onMapReady());
  return {
    map,
    propsOf,
    update: changes => act(async () => tree.update(element(changes))),
  };
};

test("bundled tiles take the place of the maker's map, under the track", async () => {
  const {propsOf} = await show(true);
  expect(propsOf('MapView')).toMatchObject([
    {
      mapType: 'none',
      initialCamera: {center: {latitude: 0, longitude: 90}, zoom: 10},
    },
  ]);
  expect(propsOf('UrlTile')).toMatchObject([
    {
      urlTemplate: 'file:///My%20app/tiles/ground.png',
      shouldReplaceMapContent: true,
      zIndex: 0,
    },
    {
      urlTemplate: 'file:///My%20app/tiles/world/{z}/{x}/{y}.png',
      maximumNativeZ: 4,
      zIndex: 1,
    },
  ]);
  expect(propsOf('Polyline')).toMatchObject([
    {coordinates: [{longitude: 0}, {longitude: -90}], zIndex: 10_000},
  ]);
});

test('a moving mark redraws no line and leaves the camera alone', async () => {
  const {propsOf, update, map} = await show(false);
  const [line] = propsOf('Polyline');
  await update({
    camera: {...SCENE.camera},
    marks: [{id: 'horse', at: {x: 0.5, y: 0.5}, view: null}],
  });
  expect(propsOf('Marker')).toMatchObject([
    {coordinate: {latitude: 0, longitude: 0}},
  ]);
  expect(propsOf('Polyline')[0]).toBe(line);
  expect(map.animateToRegion).toHaveBeenCalledTimes(1);
});

test("only the rider's moves are reported, and they are not played back", async () => {
  const onMove = jest.fn();
  const {propsOf, update, map} = await show(true, {onMove});
  const [view] = propsOf('MapView');
  const region = {
    latitude: 0,
    longitude: 0,
    latitudeDelta: 20,
    longitudeDelta: 45,
  };
  view.onRegionChangeComplete(region);
  view.onTouchStart();
  view.onRegionChangeComplete(region);
  expect(onMove.mock.calls).toEqual([[{x: 0.5, y: 0.5, zoom: 3}]]);

  await update({camera: {x: 0.5, y: 0.5, zoom: 3}});
  await update({camera: {x: 0.5, y: 0.5, zoom: 4}});
  expect(map.animateCamera.mock.calls.map(([{zoom}]) => zoom)).toEqual([10, 4]);
});

test('a camera past the date line survives being a region', () => {
  const region = regionOf({x: 1.001, y: 0.55, zoom: 8}, SIZE);
  for (const longitudeDelta of [
    region.longitudeDelta,
    region.longitudeDelta - 360,
  ]) {
    expect(cameraOf({...region, longitudeDelta}, SIZE, 0.999)).toEqual({
      x: expect.closeTo(1.001, 9),
      y: expect.closeTo(0.55, 9),
      zoom: expect.closeTo(8, 9),
    });
  }
});
