import {worldPoints} from './mercator';
import type {Spot} from './mercator';

/** The spot in the middle of the map, and a zoom that need not be whole. */
export type Camera = Spot & {zoom: number};
export type Size = {width: number; height: number};
export type Box = {left: number; top: number; right: number; bottom: number};

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;

/** In points. A fitted track takes the wide margin one way, which keeps it from under a corner's button. */
const MARGIN = {narrow: 26, wide: 64};

const allowedZoom = (zoom: number): number =>
  Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));

export const zoomedBy = (camera: Camera, steps: number): Camera => ({
  ...camera,
  zoom: allowedZoom(camera.zoom + steps),
});

export const boxAround = (spots: Spot[]): Box => {
  const box = {left: Infinity, top: 1, right: -Infinity, bottom: 0};
  for (const {x, y} of spots) {
    box.left = x < box.left ? x : box.left;
    box.right = x > box.right ? x : box.right;
    box.top = y < box.top ? y : box.top;
    box.bottom = y > box.bottom ? y : box.bottom;
  }
  return box;
};

export const joinedBoxes = (boxes: Box[]): Box => ({
  left: Math.min(...boxes.map(box => box.left)),
  top: Math.min(...boxes.map(box => box.top)),
  right: Math.max(...boxes.map(box => box.right)),
  bottom: Math.max(...boxes.map(box => box.bottom)),
});

export const isInside = ({x, y}: Spot, box: Box): boolean =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

/** The closest camera that shows the whole box. */
export const cameraOn = (box: Box, {width, height}: Size): Camera => {
  const room = (side: number, margin: number): number =>
    Math.max(side - 2 * margin, side / 3);
  const fitted = (marginX: number, marginY: number): number =>
    Math.min(
      room(width, marginX) / (box.right - box.left),
      room(height, marginY) / (box.bottom - box.top),
    );
  const points = Math.max(
    fitted(MARGIN.wide, MARGIN.narrow),
    fitted(MARGIN.narrow, MARGIN.wide),
  );
  return {
    x: (box.left + box.right) / 2,
    y: (box.top + box.bottom) / 2,
    zoom: allowedZoom(Math.log2(points / worldPoints(0))),
  };
};

/** Centred on the horse: close while the ride keeps to an arena, and some 500 m wide out hacking. */
export const following = (horseAt: Spot, overview: Camera): Camera => ({
  ...horseAt,
  zoom: Math.max(15, Math.floor(overview.zoom) - 1),
});

export const boxSeenBy = ({x, y, zoom}: Camera, size: Size): Box => {
  const halfWidth = size.width / worldPoints(zoom) / 2;
  const halfHeight = size.height / worldPoints(zoom) / 2;
  return {
    left: x - halfWidth,
    top: y - halfHeight,
    right: x + halfWidth,
    bottom: y + halfHeight,
  };
};

/** The nearest camera on a lattice, so that a small move does not redraw the map's content. */
export const steadied = ({x, y, zoom}: Camera): Camera => {
  const cells = 2 ** Math.round(zoom);
  return {
    x: Math.round(x * cells) / cells,
    y: Math.round(y * cells) / cells,
    zoom: Math.round(zoom * 4) / 4,
  };
};

/** What a steadied camera may see, and a swipe's worth more on each side. */
export const surroundingsOf = (camera: Camera, size: Size): Box =>
  boxSeenBy(camera, {
    width: size.width * 2 + 512,
    height: size.height * 2 + 512,
  });
