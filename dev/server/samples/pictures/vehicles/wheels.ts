import { ALUMINIUM, CAVITY, PLASTIC, RUBBER, STEEL } from '../drawing/colours';
import { group, metal, repeat, unlit, type Model, type Plane } from '../drawing/model';
import { arc, circle, polar, polyline } from '../drawing/outlines';
import { cylinder, decal, turned, wire } from '../drawing/solids';
import { CENTRE } from '../goods/fittings';

/** The tread of a tyre of radius 1, behind the plane. Bodywork is drawn between it and its wall. */
export function tread(plane: Plane, width = 0.62): Model {
  return turned(plane, CENTRE, polyline(0.92, -width, 1, 0.1 - width, 1, -0.1, 0.94, 0), '#121418');
}

export function tyreWall(plane: Plane): Model {
  return group(
    decal(plane, circle(CENTRE, 0.97), unlit(RUBBER)),
    decal(plane, circle(CENTRE, 0.86), unlit('#2b2f37')),
    wire(plane, arc(CENTRE, 0.8, [40, 150]), 0.05, unlit(STEEL, 0.3)),
    decal(plane, circle(CENTRE, 0.64), unlit(CAVITY)),
  );
}

export function wheelFace(plane: Plane): Model {
  return group(
    tyreWall(plane),
    decal(plane, circle(CENTRE, 0.6), unlit('#e3e8ed')),
    decal(plane, circle(CENTRE, 0.54), unlit('#6b7683')),
    decal(plane, circle([0, -0.02], 0.49), metal(ALUMINIUM)),
    repeat(6, (hole) =>
      decal(plane, circle(polar(CENTRE, 0.37, hole * 60), 0.07, 10), unlit(RUBBER)),
    ),
    cylinder(plane, CENTRE, 0.19, [0, 0.1], PLASTIC),
  );
}
