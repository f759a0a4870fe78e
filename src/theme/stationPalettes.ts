/** The colour roles of one station scene, as hex strings. */
export interface StationPalette {
  /** Saturated fill. White on `strong` has a contrast ratio of at least 4.5. */
  strong: string;
  /** Pale background tint. */
  soft: string;
  /** Decorative highlight, not a background for text. */
  accent: string;
  /** Text colour. `text` on `soft` has a contrast ratio of at least 4.5. */
  text: string;
  /** Top stop of the sky gradient (the wall colour in indoor scenes). */
  skyTop: string;
  /** Stop of the sky gradient at the horizon. */
  skyBottom: string;
  /** Whether the status bar needs light icons over `skyTop`. */
  hasDarkSky?: boolean;
}

const CUSTOM_PALETTE: StationPalette = {
  strong: '#2868BF',
  soft: '#E3F2FF',
  accent: '#F2543D',
  text: '#1B4380',
  skyTop: '#94D8FA',
  skyBottom: '#E6F6FF',
};

const PALETTES_BY_SCENE_ID: Partial<Record<string, StationPalette>> = {
  seasons: {
    strong: '#2868BF',
    soft: '#E1F0FF',
    accent: '#FFC933',
    text: '#1B4380',
    skyTop: '#94D4FB',
    skyBottom: '#EFFAFF',
  },
  holidays: {
    strong: '#4650B8',
    soft: '#E9EAFF',
    accent: '#FFC933',
    text: '#2C3380',
    skyTop: '#8FA2F5',
    skyBottom: '#FFE3EC',
  },
  jungle: {
    strong: '#1F7D4B',
    soft: '#DDF5E1',
    accent: '#FFC933',
    text: '#14532F',
    skyTop: '#A9E6CF',
    skyBottom: '#F0FAD2',
  },
  farm: {
    strong: '#C43A29',
    soft: '#FFE9DF',
    accent: '#FFC933',
    text: '#7D2317',
    skyTop: '#8FD6FB',
    skyBottom: '#F0FDF4',
  },
  sea: {
    strong: '#146FB0',
    soft: '#DCF3FF',
    accent: '#FF8A6B',
    text: '#0E4A78',
    skyTop: '#7FD0F8',
    skyBottom: '#E4F8FF',
  },
  fruit_vegetables: {
    strong: '#4A7D16',
    soft: '#EEF8D8',
    accent: '#F08A1D',
    text: '#2F520C',
    skyTop: '#9DE2F5',
    skyBottom: '#F4FFE6',
  },
  food_kitchen: {
    strong: '#B05310',
    soft: '#FFEEDA',
    accent: '#1FA8A0',
    text: '#70340A',
    skyTop: '#FFE2B8',
    skyBottom: '#FFF4DF',
  },
  home: {
    strong: '#157A75',
    soft: '#DBF5F1',
    accent: '#F08A1D',
    text: '#0D4F4B',
    skyTop: '#C4EAE2',
    skyBottom: '#EEF9F0',
  },
  body_clothes: {
    strong: '#BE3572',
    soft: '#FFE5F0',
    accent: '#1FA8A0',
    text: '#7A1F48',
    skyTop: '#FFD6E3',
    skyBottom: '#FFF1F0',
  },
  vehicles_street: {
    strong: '#34507A',
    soft: '#E4ECF8',
    accent: '#FFC933',
    text: '#22375A',
    skyTop: '#9FD4F7',
    skyBottom: '#EAF6FC',
  },
  kindergarten_music: {
    strong: '#7A4CCB',
    soft: '#F0E8FF',
    accent: '#FFC933',
    text: '#4A2A88',
    skyTop: '#E0D5FA',
    skyBottom: '#FBF3FF',
  },
  garden_forest: {
    strong: '#35753A',
    soft: '#E6F5DC',
    accent: '#F2543D',
    text: '#214C25',
    skyTop: '#BFE9E4',
    skyBottom: '#FBF8D5',
  },
  sky_tales: {
    strong: '#5540A8',
    soft: '#EBE6FF',
    accent: '#FFC933',
    text: '#352673',
    skyTop: '#6F68CC',
    skyBottom: '#F0CDEE',
    hasDarkSky: true,
  },
  jobs_tools: {
    strong: '#94600A',
    soft: '#FFF2CF',
    accent: '#3D8BF2',
    text: '#5E3C05',
    skyTop: '#8CD2F7',
    skyBottom: '#EDFAFC',
  },
};

/** Returns the palette of `sceneId`, or the custom palette when `sceneId` is not a built-in scene. */
export function getStationPalette(sceneId: string): StationPalette {
  return PALETTES_BY_SCENE_ID[sceneId] ?? CUSTOM_PALETTE;
}
