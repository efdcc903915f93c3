export type Accent = 'blue' | 'green' | 'red' | 'amber' | 'sky' | 'violet' | 'slate';

type AccentColors = {
  /** Text and icons on a screen, a card or `tint`. */
  text: string;
  /** Bars, dots and rings. Its contrast is too low for text. */
  fill: string;
  /** Background of icon tiles and badges. */
  tint: string;
  /** Background under `onSolid` text. */
  solid: string;
};

export type Colors = {
  screen: string;
  card: string;
  muted: string;
  border: string;
  /** The unfilled part of bars and rings. */
  track: string;
  text: string;
  textSecondary: string;
  textOnMuted: string;
  primary: string;
  onSolid: string;
  scrim: string;
  accents: Record<Accent, AccentColors>;
};

export const LIGHT_COLORS: Colors = {
  screen: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  track: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#64748B',
  textOnMuted: '#475569',
  primary: '#2563EB',
  onSolid: '#FFFFFF',
  scrim: '#00000080',
  accents: {
    blue: { text: '#2563EB', fill: '#2563EB', tint: '#EBF1FE', solid: '#2563EB' },
    green: { text: '#047857', fill: '#10B981', tint: '#D1FAE5', solid: '#047857' },
    red: { text: '#B91C1C', fill: '#EF4444', tint: '#FEE2E2', solid: '#B91C1C' },
    amber: { text: '#B45309', fill: '#F59E0B', tint: '#FEF3C7', solid: '#B45309' },
    sky: { text: '#0369A1', fill: '#0284C7', tint: '#E0F2FE', solid: '#0369A1' },
    violet: { text: '#7C3AED', fill: '#7C3AED', tint: '#F2EBFD', solid: '#7C3AED' },
    slate: { text: '#475569', fill: '#94A3B8', tint: '#E9EEF5', solid: '#334155' },
  },
};

export const DARK_COLORS: Colors = {
  screen: '#0F172A',
  card: '#1E293B',
  muted: '#334155',
  border: '#334155',
  track: '#475569',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  textOnMuted: '#CBD5E1',
  primary: '#2563EB',
  onSolid: '#FFFFFF',
  scrim: '#000000B3',
  accents: {
    blue: { text: '#60A5FA', fill: '#60A5FA', tint: '#22375A', solid: '#2563EB' },
    green: { text: '#34D399', fill: '#10B981', tint: '#1A4044', solid: '#047857' },
    red: { text: '#FCA5A5', fill: '#EF4444', tint: '#442B3A', solid: '#B91C1C' },
    amber: { text: '#FBBF24', fill: '#F59E0B', tint: '#423B32', solid: '#B45309' },
    sky: { text: '#38BDF8', fill: '#38BDF8', tint: '#1C3D57', solid: '#0369A1' },
    violet: { text: '#C4B5FD', fill: '#A78BFA', tint: '#36355F', solid: '#7C3AED' },
    slate: { text: '#CBD5E1', fill: '#94A3B8', tint: '#334155', solid: '#334155' },
  },
};
