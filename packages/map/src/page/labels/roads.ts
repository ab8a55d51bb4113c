import { bounds, type Point } from 'leaflet';
import { roadsIn, type Road, type RoadClass } from '../layers';
import { sizeOfText, type Label } from './label';
import { stepsAlong, straightStretches } from './stretches';
import { sourceTiles, type View } from './view';

/** Well under a phone's width, so a numbered road that crosses the view shows its number. */
const SHIELD_SPACING = 240;
const STREET_SPACING = 320;
const FROM_MIDDLE = 80;

interface WordedLine {
  text: string;
  line: Point[];
}

/** The data's `ref` may hold several numbers, or a name or "0" put there by mistake. */
function routeNumber({ tags }: Road): string | undefined {
  return tags.ref?.match(/[A-Z]?[1-9]\d*[A-Z]?/)?.[0];
}

function linesInView(
  view: View,
  roadClass: RoadClass,
  textOf: (road: Road) => string | undefined,
): WordedLine[] {
  return sourceTiles(view)
    .flatMap((tile) =>
      roadsIn(roadClass, tile).flatMap((road) => {
        const text = textOf(road);
        return text ? road.geometry.map((line) => ({ text, line: line.map(tile.toPixel) })) : [];
      }),
    )
    .filter(({ line }) => view.area.intersects(bounds(line)));
}

/** A road offers many spots. The best are near the middle but leave the middle free for the pin. */
function bestFirst({ area }: View, labels: Label[]): Label[] {
  const middle = area.getCenter();
  const miss = ({ centre }: Label): number => Math.abs(centre.distanceTo(middle) - FROM_MIDDLE);
  return labels.filter(({ centre }) => area.contains(centre)).sort((a, b) => miss(a) - miss(b));
}

export function shieldLabels(view: View, roadClass: RoadClass): Label[] {
  const labels = linesInView(view, roadClass, routeNumber).flatMap(({ text, line }) => {
    const size = sizeOfText('shield', text).add([10, 2]);
    const shield = { kind: 'shield', text, size, spacing: SHIELD_SPACING } as const;
    return stepsAlong(line).map((centre) => ({ ...shield, centre }));
  });
  return bestFirst(view, labels);
}

export function streetLabels(view: View, roadClass: RoadClass): Label[] {
  const labels = linesInView(view, roadClass, ({ tags }) => tags.name).flatMap(({ text, line }) => {
    const size = sizeOfText('street', text);
    const street = { kind: 'street', text, size, spacing: STREET_SPACING } as const;
    return straightStretches(line, size.x).map((stretch) => ({ ...street, ...stretch }));
  });
  return bestFirst(view, labels);
}
