import type { MascotStage } from '../../domain/mascot';

/** The size of the coordinate system of `art/mascot`, which every part is drawn in. */
export const ART_WIDTH = 240;
export const ART_HEIGHT = 216;

export const ART_COLORS = {
  outline: '#12304A',
  highlight: '#FFFFFF',
  skin: '#8EDB8F',
  skinShade: '#67C274',
  coral: '#FF6B5A',
  coralShade: '#E0503F',
  sole: '#E9F0F8',
  soleShade: '#C9D5E3',
  shell: '#0099FF',
  shellPlate: '#4CC3FF',
  shellRim: '#0A6FD0',
  cheek: '#FFA9A0',
  tongue: '#FF8F8F',
  water: '#7CCBFF',
  tear: '#DFF3FF',
  amber: '#F6B95B',
  salmon: '#FF9678',
  violet: '#A99BFF',
  gold: '#FFB800',
  teal: '#1BC5BD',
};

export interface Pose {
  /** The angles in degrees of the rear and the front leg. */
  farLegs: [number, number];
  nearLegs: [number, number];
  head: { x: number; y: number; angle: number };
  /** The height of the body above the ground, and its angle in degrees. */
  lift?: number;
  tilt?: number;
}

export const POSES: Record<MascotStage, Pose> = {
  cheerful: { farLegs: [-10, 10], nearLegs: [14, -12], head: { x: 176, y: 108, angle: -4 } },
  nudge: { farLegs: [-6, 6], nearLegs: [10, -16], head: { x: 176, y: 110, angle: 3 } },
  worried: { farLegs: [0, 0], nearLegs: [0, 0], head: { x: 175, y: 116, angle: 5 } },
  pleading: { farLegs: [4, -4], nearLegs: [8, -8], head: { x: 176, y: 122, angle: -7 } },
  determined: { farLegs: [-10, 12], nearLegs: [24, -24], head: { x: 180, y: 114, angle: 4 } },
  celebrating: {
    farLegs: [20, -26],
    nearLegs: [34, -42],
    head: { x: 174, y: 102, angle: -6 },
    lift: 18,
    tilt: -8,
  },
};
