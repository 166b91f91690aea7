import type { ThemeName } from '../store/settings/Settings';

const PHOSPHOR = {
  background: '#07080a',
  surface: '#121418',
  surfaceRaised: '#1c1f25',
  border: '#262a31',
  placeholder: '#3d434d',
  text: '#f5f7fa',
  textMuted: '#9aa1ad',
  accent: '#d4ed31',
  onAccent: '#0b0d02',
  danger: '#ff5a5f',
  success: '#3ddc97',
  warning: '#ffb454',
  sampleNumber: '#5cc8ff',
  pitchEffect: '#c9a2ff',
  volumeEffect: '#3ddc97',
  sequenceEffect: '#ff7ab6',
  otherEffect: '#ff9d5c',
  whiteKey: '#e9ebef',
  blackKey: '#14161a',
  keyLabel: '#565d69',
  scrim: '#000000',
};

export type Palette = Readonly<typeof PHOSPHOR>;
export type ColorName = keyof Palette;

const PAPER: Palette = {
  ...PHOSPHOR,
  background: '#f4f5f7',
  surface: '#ffffff',
  surfaceRaised: '#e9ebef',
  border: '#dcdfe5',
  placeholder: '#bfc4cd',
  text: '#101216',
  textMuted: '#565d69',
  accent: '#2350e6',
  onAccent: '#ffffff',
  danger: '#cf222e',
  success: '#0a7a4b',
  warning: '#9a5b00',
  sampleNumber: '#0860a0',
  pitchEffect: '#7440c9',
  volumeEffect: '#086b42',
  sequenceEffect: '#b01f62',
  otherEffect: '#9c4500',
  whiteKey: '#ffffff',
};

export const PALETTES: Readonly<Record<ThemeName, Palette>> = {
  phosphor: PHOSPHOR,
  workbench: {
    ...PHOSPHOR,
    background: '#050a1c',
    surface: '#0d142b',
    surfaceRaised: '#17203b',
    border: '#212b49',
    placeholder: '#394465',
    accent: '#4cc2ff',
    onAccent: '#02101a',
  },
  mono: {
    ...PHOSPHOR,
    background: '#000000',
    surface: '#101010',
    surfaceRaised: '#1c1c1c',
    border: '#282828',
    placeholder: '#424242',
    accent: '#ffffff',
    onAccent: '#000000',
  },
  paper: PAPER,
};

/** The colour of each channel in scopes and density bars. */
export const CHANNEL_COLOR_NAMES: readonly ColorName[] = [
  'accent',
  'sampleNumber',
  'sequenceEffect',
  'otherEffect',
  'pitchEffect',
  'volumeEffect',
  'warning',
  'danger',
];

/** `color` must have the form `#rrggbb`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns the translucent background of a selected row or an active tool. */
export function getTint(color: string): string {
  return applyOpacity(color, 0.12);
}
