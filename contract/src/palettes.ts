export type Tone = 'go' | 'wait' | 'stop' | 'info' | 'quiet';

export interface Palette {
  background: string;
  card: string;
  text: string;
  muted: string;
  hairline: string;
  accent: string;
  accentFill: string;
  onAccentFill: string;
  tones: Record<Tone, { ink: string; tint: string }>;
}

/** Every text colour reaches 4.5:1 on the background, on a card and on its own tint. */
export const palettes: Record<'light' | 'dark', Palette> = {
  dark: {
    background: '#0F1115',
    card: '#161B24',
    text: '#E6FCFF',
    muted: '#9AA7B0',
    hairline: '#FFFFFF1A',
    accent: '#A78BFA',
    accentFill: '#6D43F0',
    onAccentFill: '#FFFFFF',
    tones: {
      go: { ink: '#34D399', tint: '#0E2A1B' },
      wait: { ink: '#FBBF24', tint: '#2A220E' },
      stop: { ink: '#F87171', tint: '#2A1012' },
      info: { ink: '#60A5FA', tint: '#0E2030' },
      quiet: { ink: '#9AA7B0', tint: '#161B24' },
    },
  },
  light: {
    background: '#F5F3EE',
    card: '#FFFFFF',
    text: '#151821',
    muted: '#565C69',
    hairline: '#292F3D1F',
    accent: '#5B3FD9',
    accentFill: '#5B3FD9',
    onAccentFill: '#FFFFFF',
    tones: {
      go: { ink: '#086B49', tint: '#DDF3E8' },
      wait: { ink: '#7F4F06', tint: '#FBEFD2' },
      stop: { ink: '#B02A2A', tint: '#FBE3E1' },
      info: { ink: '#1D4FC4', tint: '#E1EBFC' },
      quiet: { ink: '#565C69', tint: '#FFFFFF' },
    },
  },
};
