import { polyline, type Outline, type Span } from '../drawing/outlines';
import type { BodySize } from './body';

export type VehicleType = 'pickup' | 'van' | 'dyna' | 'lorry' | 'trailer';

/** Metres, with the front bumper at x = 0. A span with no other note is a range of heights. */
export interface CabSize {
  halfWidth: number;
  /** The front of the cab seen from the side, from the sill up to the roof. */
  nose: Outline;
  back: number;
  /** Where the door ends, along the vehicle. */
  doorBack: number;
  windscreen: Span;
  grille: Span;
  lamps: Span;
  bumper: Span;
}

export interface VehicleSize {
  cab: CabSize;
  body: BodySize;
  wheelRadius: number;
  /** From the rearmost forwards. */
  axles: number[];
  unitWidth: number;
  /** Where the fuel tank and side guard hang, along the vehicle. */
  tank?: Span;
  guard?: Span;
}

export const VEHICLE_SIZES: Record<VehicleType, VehicleSize> = {
  pickup: {
    cab: {
      halfWidth: 0.9,
      nose: polyline(-0.04, 0.34, 0, 0.7, -0.06, 1.1, -1.15, 1.22, -1.8, 1.8),
      back: -2.95,
      doorBack: -2.65,
      windscreen: [1.26, 1.72],
      grille: [0.68, 0.99],
      lamps: [0.83, 0.99],
      bumper: [0.36, 0.66],
    },
    body: { x: [-5.3, -2.98], y: [0.84, 2.45], halfWidth: 0.93 },
    wheelRadius: 0.39,
    axles: [-4.05, -0.92],
    unitWidth: 1.25,
  },
  van: {
    cab: {
      halfWidth: 0.94,
      nose: polyline(-0.03, 0.26, 0, 0.65, -0.07, 1.04, -0.55, 1.27, -1.1, 1.96, -1.55, 2.22),
      back: -5.2,
      doorBack: -2.05,
      windscreen: [1.32, 1.9],
      grille: [0.64, 0.93],
      lamps: [0.76, 0.95],
      bumper: [0.28, 0.6],
    },
    body: { x: [-5.2, -2.2], y: [0.6, 2.04], halfWidth: 0.76 },
    wheelRadius: 0.36,
    axles: [-4.05, -1],
    unitWidth: 0.95,
  },
  dyna: {
    cab: {
      halfWidth: 0.98,
      nose: polyline(-0.03, 0.44, 0, 1.3, -0.26, 2.2, -0.6, 2.28),
      back: -1.8,
      doorBack: -1.45,
      windscreen: [1.36, 2.08],
      grille: [0.76, 1.08],
      lamps: [0.76, 1.02],
      bumper: [0.4, 0.7],
    },
    body: { x: [-6, -1.9], y: [0.98, 3.1], halfWidth: 1.06 },
    wheelRadius: 0.41,
    axles: [-4.6, -1.12],
    unitWidth: 1.6,
    tank: [-3, -2.05],
    guard: [-3.95, -3.1],
  },
  lorry: {
    cab: {
      halfWidth: 1.17,
      nose: polyline(-0.03, 0.5, 0, 1.75, -0.2, 2.72, -0.6, 2.84),
      back: -2.15,
      doorBack: -1.55,
      windscreen: [1.8, 2.58],
      grille: [0.9, 1.54],
      lamps: [0.9, 1.15],
      bumper: [0.42, 0.84],
    },
    body: { x: [-8.6, -2.28], y: [1.2, 3.75], halfWidth: 1.26 },
    wheelRadius: 0.51,
    axles: [-7.2, -6, -1.35],
    unitWidth: 1.95,
    tank: [-3.55, -2.45],
    guard: [-5.25, -3.65],
  },
  trailer: {
    cab: {
      halfWidth: 1.23,
      nose: polyline(-0.03, 0.4, 0, 2, -0.16, 3.05, -0.55, 3.55),
      back: -2.3,
      doorBack: -1.5,
      windscreen: [2.08, 2.88],
      grille: [0.88, 1.84],
      lamps: [0.86, 1.14],
      bumper: [0.34, 0.8],
    },
    body: { x: [-14.6, -3.4], y: [1.28, 4], halfWidth: 1.28 },
    wheelRadius: 0.53,
    axles: [-12.9, -11.65, -10.4, -5, -1.4],
    unitWidth: 2,
    tank: [-4.2, -2.45],
    guard: [-9.6, -7.2],
  },
};
