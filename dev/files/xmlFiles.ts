import type {Reading, Recording} from '../../src/training/recording';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

const iso = (at: number): string => new Date(at).toISOString();

const lines = (...all: (string | false)[]): string =>
  all.filter(Boolean).join('\n');

const trkpt = ({at, lat, lon, bpm}: Reading): string =>
  lines(
    `   <trkpt lat="${lat?.toFixed(7)}" lon="${lon?.toFixed(7)}">`,
    '    <ele>42.0</ele>',
    `    <time>${iso(at)}</time>`,
    bpm !== null &&
      `    <extensions>
     <gpxtpx:TrackPointExtension>
      <gpxtpx:hr>${bpm}</gpxtpx:hr>
     </gpxtpx:TrackPointExtension>
    </extensions>`,
    '   </trkpt>',
  );

/** A recording as GPX, laid out as sports apps write it. */
export const gpxOf = ({segments}: Recording): string =>
  lines(
    DECLARATION,
    '<gpx version="1.1" creator="simulated" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">',
    ' <trk>\n  <name>Simulated ride</name>',
    ...segments.map(readings => {
      const placed = readings.filter(({lat}) => lat !== null);
      return `  <trkseg>\n${placed.map(trkpt).join('\n')}\n  </trkseg>`;
    }),
    ' </trk>\n</gpx>\n',
  );

const trackpoint = ({at, lat, lon, bpm, distanceM}: Reading): string =>
  lines(
    '     <Trackpoint>',
    `      <Time>${iso(at)}</Time>`,
    lat !== null &&
      `      <Position>
       <LatitudeDegrees>${lat.toFixed(7)}</LatitudeDegrees>
       <LongitudeDegrees>${lon?.toFixed(7)}</LongitudeDegrees>
      </Position>`,
    distanceM !== null && `      <DistanceMeters>${distanceM}</DistanceMeters>`,
    bpm !== null && `      <HeartRateBpm><Value>${bpm}</Value></HeartRateBpm>`,
    '     </Trackpoint>',
  );

/** A recording as TCX: one lap, with a track for each segment. */
export const tcxOf = ({segments}: Recording): string =>
  lines(
    DECLARATION,
    '<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">',
    ' <Activities>\n  <Activity Sport="Other">',
    `   <Id>${iso(segments[0][0].at)}</Id>`,
    `   <Lap StartTime="${iso(segments[0][0].at)}">`,
    ...segments.map(
      readings =>
        `    <Track>\n${readings.map(trackpoint).join('\n')}\n    </Track>`,
    ),
    '   </Lap>\n  </Activity>\n </Activities>\n</TrainingCenterDatabase>\n',
  );
