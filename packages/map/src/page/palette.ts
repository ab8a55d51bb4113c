import type { ColorScheme } from '@qaris/tokens';
import type { RoadClass } from './layers';

export interface Palette {
  sea: string;
  land: string;
  /** Neighbouring countries, and the ground beyond the data. */
  abroad: string;
  urban: string;
  regionLine: string;
  border: string;
  /** `thin` is the one colour of a road that is too narrow for a casing. */
  roads: Record<RoadClass, { fill: string; casing: string; thin: string }>;
}

/** No colour here is orange, so the pin is the first thing that the eye finds. */
export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    sea: '#B9DCF0',
    land: '#F6F2E9',
    abroad: '#E6E8EC',
    urban: '#EAE6DF',
    regionLine: '#CFD2DA',
    border: '#94A3B8',
    roads: {
      motorway: { fill: '#F9D578', casing: '#BC8E32', thin: '#D3A23C' },
      trunk: { fill: '#FADB8A', casing: '#C6A253', thin: '#DDBA6C' },
      primary: { fill: '#FFFFFF', casing: '#A69E8D', thin: '#BDB4A1' },
      secondary: { fill: '#FFFFFF', casing: '#B8B1A2', thin: '#C6BEAE' },
      tertiary: { fill: '#FFFFFF', casing: '#C9C3B6', thin: '#CDC6B8' },
    },
  },
  dark: {
    sea: '#143A5A',
    land: '#1B2435',
    abroad: '#101724',
    urban: '#222D41',
    regionLine: '#3A475E',
    border: '#64748B',
    roads: {
      motorway: { fill: '#9C8957', casing: '#121927', thin: '#A8925C' },
      trunk: { fill: '#908055', casing: '#121927', thin: '#7D7152' },
      primary: { fill: '#5A6983', casing: '#151D2C', thin: '#55637C' },
      secondary: { fill: '#4A5972', casing: '#171F2F', thin: '#46546C' },
      tertiary: { fill: '#3B4961', casing: '#192131', thin: '#3F4D65' },
    },
  },
};
