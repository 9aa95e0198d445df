import {Fragment, memo, useEffect, useState} from 'react';
import type {ComponentType, ReactElement} from 'react';
import type * as Maps from 'react-native-maps';
import type {MapCanvasProps, MapLine, MapMark} from '../../MapCanvas';
import {latLngOf} from './regions';
import {useMapCamera} from './useMapCamera';

type Setting = {
  isGoogle: boolean;
  /** The path of the folder that holds the tiles. */
  tiles: Promise<string>;
};

/** A flat, north-up map with none of its maker's controls. */
const PLAIN_MAP = {
  rotateEnabled: false,
  pitchEnabled: false,
  showsCompass: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
};

const CENTRED = {x: 0.5, y: 0.5};

export const nativeMapCanvas = (
  {default: MapView, Marker, Polyline, UrlTile}: typeof Maps,
  {isGoogle, tiles}: Setting,
): ComponentType<MapCanvasProps> => {
  // Apple's map has no zIndex: whatever changed last lies on top. So there a group is
  // added anew, in order, whenever it changes, and again when tiles are added under it.
  let drawings = 0;
  const LineGroup = memo(
    ({lines, level}: {lines: MapLine[]; level: number}): ReactElement => (
      <Fragment key={isGoogle ? 0 : ++drawings}>
        {lines.map((line, index) => (
          <Polyline
            key={index}
            coordinates={line.spots.map(latLngOf)}
            strokeColor={line.color}
            strokeWidth={line.width}
            lineCap={line.cap}
            lineJoin="round"
            zIndex={level * 10_000 + index}
          />
        ))}
      </Fragment>
    ),
  );

  const Mark = memo(
    ({at, view, level}: MapMark & {level: number}): ReactElement => (
      <Marker coordinate={latLngOf(at)} anchor={CENTRED} zIndex={level}>
        {view}
      </Marker>
    ),
  );

  const NativeMapCanvas = (props: MapCanvasProps): ReactElement => {
    const {size, layers, lineGroups, marks} = props;
    const camera = useMapCamera(props, isGoogle);
    const [url, setUrl] = useState<string | null>(null);
    useEffect(() => {
      // With no room on the phone to copy the tiles, the track is still drawn.
      tiles.then(
        path => setUrl(encodeURI(`file://${path}`)),
        () => undefined,
      );
    }, []);
    const beneath = url && layers.map(layer => layer.name).join();
    return (
      <MapView
        {...PLAIN_MAP}
        {...camera}
        mapType={isGoogle ? 'none' : 'standard'}
        style={size}>
        {url && (
          <UrlTile
            urlTemplate={`${url}/ground.png`}
            shouldReplaceMapContent
            zIndex={0}
          />
        )}
        {url &&
          layers.map(({name, format, tileSize, maxLevel}, index) => (
            <UrlTile
              key={name}
              urlTemplate={`${url}/${name}/{z}/{x}/{y}.${format}`}
              tileSize={tileSize}
              maximumNativeZ={maxLevel}
              zIndex={index + 1}
            />
          ))}
        {lineGroups.map((lines, index) => (
          <LineGroup
            key={`${index} ${beneath}`}
            lines={lines}
            level={index + 1}
          />
        ))}
        {marks.map((mark, index) => (
          <Mark key={mark.id} {...mark} level={index} />
        ))}
      </MapView>
    );
  };
  return NativeMapCanvas;
};
