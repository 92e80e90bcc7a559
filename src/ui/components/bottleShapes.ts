import type { Genre } from '@/core/genres';

interface BottleShape {
  /** The outline in a 60 × 120 box, symmetric about x = 30. */
  body: string;
  cap: { y: number; width: number; height: number; color: string };
  label: { y: number; width: number; height: number };
  highlight: { x: number; y: number; height: number };
  glassColor: string;
  tileColor: string;
}

const GOLD = '#C9A24B';

export const BOTTLE_SHAPES: Record<Genre, BottleShape> = {
  whisky: {
    body: 'M24 22h12v15c0 7 14 8 14 18v55a6 6 0 0 1-6 6H16a6 6 0 0 1-6-6V55c0-10 14-11 14-18z',
    cap: { y: 11, width: 14, height: 12, color: '#1B1611' },
    label: { y: 64, width: 33, height: 34 },
    highlight: { x: 13.5, y: 54, height: 52 },
    glassColor: '#C8791E',
    tileColor: '#FBEBCF',
  },
  beer: {
    body: 'M26 9h8l2 31c1 9 9 13 9 24v47a5 5 0 0 1-5 5H20a5 5 0 0 1-5-5V64c0-11 8-15 9-24z',
    cap: { y: 5, width: 11, height: 5, color: '#B3261E' },
    label: { y: 72, width: 28, height: 29 },
    highlight: { x: 18, y: 62, height: 46 },
    glassColor: '#2E7D3E',
    tileColor: '#E1F0D8',
  },
  rum: {
    body: 'M23 28h14v13c0 6 17 7 17 20v46a9 9 0 0 1-9 9H15a9 9 0 0 1-9-9V61c0-13 17-14 17-20z',
    cap: { y: 17, width: 16, height: 12, color: GOLD },
    label: { y: 66, width: 36, height: 33 },
    highlight: { x: 9.5, y: 59, height: 46 },
    glassColor: '#632815',
    tileColor: '#F7E0D5',
  },
  vodka: {
    body: 'M25 15h10v21c0 6 12 8 12 17v58a5 5 0 0 1-5 5H18a5 5 0 0 1-5-5V53c0-9 12-11 12-17z',
    cap: { y: 5, width: 12, height: 12, color: '#8794A1' },
    label: { y: 64, width: 29, height: 32 },
    highlight: { x: 16, y: 52, height: 54 },
    glassColor: '#A9C8E4',
    tileColor: '#E5EEF8',
  },
  gin: {
    body: 'M24 30h12v9l15 12v60a5 5 0 0 1-5 5H14a5 5 0 0 1-5-5V51l15-12z',
    cap: { y: 21, width: 14, height: 10, color: GOLD },
    label: { y: 63, width: 30, height: 32 },
    highlight: { x: 12, y: 54, height: 52 },
    glassColor: '#4FA8B6',
    tileColor: '#DBF0F0',
  },
  wine: {
    body: 'M25.5 22h9v17c0 9 11.5 11 11.5 25v47a5 5 0 0 1-5 5H19a5 5 0 0 1-5-5V64c0-14 11.5-16 11.5-25z',
    cap: { y: 3, width: 10, height: 21, color: GOLD },
    label: { y: 70, width: 30, height: 32 },
    highlight: { x: 17, y: 60, height: 48 },
    glassColor: '#661733',
    tileColor: '#F8DFE6',
  },
  brandy: {
    body: 'M25 23h10v17c0 10 19 22 19 46 0 14-5 24-9 30H15c-4-6-9-16-9-30 0-24 19-36 19-46z',
    cap: { y: 13, width: 13, height: 12, color: '#F5B335' },
    label: { y: 73, width: 29, height: 30 },
    highlight: { x: 11, y: 76, height: 24 },
    glassColor: '#9C4514',
    tileColor: '#F9E3CC',
  },
  other: {
    body: 'M25 26h10v16c9 3 14 8 14 16l-3 53a5 5 0 0 1-5 5H19a5 5 0 0 1-5-5l-3-53c0-8 5-13 14-16z',
    cap: { y: 16, width: 13, height: 11, color: '#2B2140' },
    label: { y: 67, width: 28, height: 31 },
    highlight: { x: 15, y: 57, height: 46 },
    glassColor: '#6A549B',
    tileColor: '#EAE4F5',
  },
};

export const LABEL_COLORS = [
  { paper: '#F8F1DF', ink: '#2A1A10' },
  { paper: '#1B1611', ink: '#F3DFA8' },
  { paper: '#B3261E', ink: '#FFFFFF' },
  { paper: '#14432F', ink: '#F3DFA8' },
  { paper: '#F5B335', ink: '#2A1A10' },
  { paper: '#1E2F55', ink: '#FFFFFF' },
] as const;
