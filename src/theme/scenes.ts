export interface SceneColors {
  sky: [top: string, bottom: string];
  farHill: string;
  nearHill: string;
  /** The colour of the sun, or of the moon and stars. */
  light: string;
}

export const SCENES = {
  day: { sky: ['#BFE6FF', '#EAF8FF'], farHill: '#BDEBCB', nearHill: '#9BDDB0', light: '#FFF1B8' },
  dusk: { sky: ['#FFD9BF', '#FFF3DD'], farHill: '#D5E6B4', nearHill: '#B6DA9F', light: '#FFFBE8' },
  night: { sky: ['#141B3D', '#33305F'], farHill: '#1F4450', nearHill: '#1B5A52', light: '#E8E4FF' },
} satisfies Record<string, SceneColors>;
