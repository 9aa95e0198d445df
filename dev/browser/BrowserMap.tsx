import {memo} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import type {MapCanvasProps, MapLine} from '../../src/device/MapCanvas';
import {mapColors} from '../../src/theme';
import {boxSeenBy} from '../../src/training/map/camera';
import {worldPoints} from '../../src/training/map/mercator';
import type {Spot} from '../../src/training/map/mercator';
import {tilesIn} from './map/tilesIn';
import {useMapGestures} from './map/useMapGestures';

/** Drawn around its own first spot, so that a pan only moves it. */
const LineGroup = memo(
  ({lines, points}: {lines: MapLine[]; points: number}): ReactElement => {
    const [anchor] = lines[0].spots;
    const pair = ({x, y}: Spot): string =>
      `${((x - anchor.x) * points).toFixed(1)},${((y - anchor.y) * points).toFixed(1)}`;
    return (
      <svg width={1} height={1} fill="none" style={styles.lines}>
        {lines.map((line, index) => (
          <polyline
            key={index}
            points={line.spots.map(pair).join(' ')}
            stroke={line.color}
            strokeWidth={line.width}
            strokeLinecap={line.cap}
            strokeLinejoin="round"
          />
        ))}
      </svg>
    );
  },
);

const Mark = memo(
  ({
    view,
    left,
    top,
  }: {
    view: ReactElement;
    left: number;
    top: number;
  }): ReactElement => (
    <div style={{...styles.mark, translate: `${left}px ${top}px`}}>{view}</div>
  ),
);

/** Stands in for react-native-maps, with the same tiles. */
const BrowserMap = ({
  camera,
  size,
  layers,
  lineGroups,
  marks,
  onMove,
}: MapCanvasProps): ReactElement => {
  const gestures = useMapGestures(camera, onMove);
  const box = boxSeenBy(camera, size);
  const points = worldPoints(camera.zoom);
  const anchor = marks[0]?.at ?? camera;
  const placed = ({x, y}: Spot, style: CSSProperties): CSSProperties => ({
    ...style,
    position: 'absolute',
    translate: `${(x - box.left) * points}px ${(y - box.top) * points}px`,
  });
  return (
    <div
      style={{...styles.ground, ...(onMove && styles.movable)}}
      {...gestures}>
      {layers
        .flatMap(layer => tilesIn(layer, box, camera.zoom))
        .map(({url, corner, side}) => (
          <div
            key={`${url} ${corner.x}`}
            style={placed(corner, {
              // The overlap hides seams between tiles.
              width: side * points + 1,
              height: side * points + 1,
              background: `url(${url}) 0 0 / cover`,
            })}
          />
        ))}
      {lineGroups.map(
        (lines, index) =>
          lines.length > 0 && (
            <div key={index} style={placed(lines[0].spots[0], styles.layer)}>
              <LineGroup lines={lines} points={points} />
            </div>
          ),
      )}
      <div style={placed(anchor, styles.layer)}>
        {marks.map(({id, at, view}) => (
          <Mark
            key={id}
            view={view}
            left={(at.x - anchor.x) * points}
            top={(at.y - anchor.y) * points}
          />
        ))}
      </div>
    </div>
  );
};

const styles = {
  ground: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    userSelect: 'none',
    background: mapColors.land,
  },
  movable: {cursor: 'grab', touchAction: 'none'},
  layer: {willChange: 'translate'},
  lines: {display: 'block', overflow: 'visible'},
  mark: {
    position: 'absolute',
    width: 'max-content',
    willChange: 'translate',
    transform: 'translate(-50%, -50%)',
  },
} satisfies Record<string, CSSProperties>;

export default BrowserMap;
