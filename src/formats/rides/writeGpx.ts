import {stringify} from 'txml/txml';
import type {SessionStart} from '../../training/days';
import type {Samples, TrackPoint} from '../../training/samples';
import {ownExtension} from './gpxExtension';

const LINES_PER_PIECE = 500;
/** A point carries the latest pulse unless that is older than this. */
const PULSE_LASTS_SEC = 2;

const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Canterline"
 xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"
 xmlns:gpxdata="http://www.cluetrust.com/XML/GPXDATA/1/0"
 xmlns:cl="urn:canterline:gpx:1">`;

const nameElement = (title: string): string => {
  const printable = [...title].filter(sign => sign >= ' ').join('');
  return stringify(
    {tagName: 'name', attributes: {}, children: [printable]},
    {encodeEntities: true},
  );
};

const pointElement = (
  startAt: number,
  {t, lat, lon, accuracyM, distanceM}: TrackPoint,
  bpm: number | null,
): string =>
  `<trkpt lat="${lat?.toFixed(7)}" lon="${lon?.toFixed(7)}">` +
  `<time>${new Date(startAt + t * 1000).toISOString()}</time><extensions>` +
  (bpm === null
    ? ''
    : `<gpxtpx:TrackPointExtension><gpxtpx:hr>${bpm}</gpxtpx:hr></gpxtpx:TrackPointExtension>`) +
  `<gpxdata:distance>${distanceM.toFixed(2)}</gpxdata:distance>` +
  (accuracyM === null ? '' : `<cl:accuracy>${accuracyM}</cl:accuracy>`) +
  '</extensions></trkpt>\n';

/** A ride as GPX 1.1, piece by piece. Each pause ends a segment. */
export function* writeGpx(
  title: string,
  start: SessionStart,
  samples: Samples,
): Generator<{text: string; share: number}> {
  const {track, heart, pauses} = samples;
  let lines = [
    `${OPENING}\n<trk>\n${nameElement(title)}\n<type>horseback_riding</type>\n`,
    `<extensions>${ownExtension(start, samples)}</extensions>\n<trkseg>\n`,
  ];
  let beats = 0;
  let resumed = 0;
  let segment: number | null = null;
  for (const point of track.filter(({lat}) => lat !== null)) {
    while (beats < heart.length && heart[beats].t <= point.t) {
      beats += 1;
    }
    while (resumed < pauses.length && pauses[resumed].toT <= point.t) {
      resumed += 1;
    }
    if (segment !== null && segment !== resumed) {
      lines.push('</trkseg>\n<trkseg>\n');
    }
    segment = resumed;
    const beat = heart[beats - 1];
    const fresh = beat && point.t - beat.t <= PULSE_LASTS_SEC;
    lines.push(pointElement(start.startAt, point, fresh ? beat.bpm : null));
    if (lines.length >= LINES_PER_PIECE) {
      yield {text: lines.join(''), share: point.t / samples.finishT};
      lines = [];
    }
  }
  yield {text: `${lines.join('')}</trkseg>\n</trk>\n</gpx>\n`, share: 1};
}
