import {useRef} from 'react';
import type {DOMAttributes} from 'react';
import {zoomedBy} from '../../../src/training/map/camera';
import type {Camera} from '../../../src/training/map/camera';
import {worldPoints} from '../../../src/training/map/mercator';

const WHEEL_PIXELS_A_STEP = 200;

/** Dragging pans, and the wheel zooms about the pointer. */
export const useMapGestures = (
  camera: Camera,
  onMove?: (camera: Camera) => void,
): DOMAttributes<HTMLElement> | undefined => {
  const grip = useRef({camera, clientX: 0, clientY: 0});
  return (
    onMove && {
      onPointerDown: ({currentTarget, pointerId, clientX, clientY}) => {
        currentTarget.setPointerCapture(pointerId);
        grip.current = {camera, clientX, clientY};
      },
      onPointerMove: ({currentTarget, pointerId, clientX, clientY}) => {
        if (currentTarget.hasPointerCapture(pointerId)) {
          const from = grip.current;
          const points = worldPoints(camera.zoom);
          const y = from.camera.y - (clientY - from.clientY) / points;
          onMove({
            x: from.camera.x - (clientX - from.clientX) / points,
            y: Math.max(0, Math.min(1, y)),
            zoom: camera.zoom,
          });
        }
      },
      onWheel: ({currentTarget, deltaY, clientX, clientY}) => {
        const {x, y, width, height} = currentTarget.getBoundingClientRect();
        const {zoom} = zoomedBy(camera, -deltaY / WHEEL_PIXELS_A_STEP);
        const shift = 1 / worldPoints(camera.zoom) - 1 / worldPoints(zoom);
        onMove({
          x: camera.x + (clientX - x - width / 2) * shift,
          y: camera.y + (clientY - y - height / 2) * shift,
          zoom,
        });
      },
    }
  );
};
