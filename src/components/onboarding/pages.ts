import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';

export const PAGE_NAMES = ['welcome', 'boat', 'location'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

export type PageContent = {
  accent: Accent;
  overline: string;
  title: string;
  bullets: { icon: IconName; title: string; description: string }[];
};

export const PAGES: Record<PageName, PageContent> = {
  welcome: {
    accent: 'blue',
    overline: 'Welcome to Splitwater',
    title: 'Know your finish\nbefore the line',
    bullets: [
      {
        icon: 'volume-high-outline',
        title: 'Hear your pace',
        description: 'Ahead or behind your target, hands-free.',
      },
      {
        icon: 'stopwatch-outline',
        title: 'Train with a voice coach',
        description: 'Follow a guided workout or write your own.',
      },
      {
        icon: 'document-text-outline',
        title: 'See where the time went',
        description: 'Splits, trends and a PDF for your coach.',
      },
    ],
  },
  boat: {
    accent: 'violet',
    overline: 'Your boat',
    title: 'What do you paddle?',
    bullets: [],
  },
  location: {
    accent: 'sky',
    overline: 'Location',
    title: 'GPS times every metre',
    bullets: [
      {
        icon: 'location-outline',
        title: 'First, “While Using”',
        description: 'Measures your distance and speed.',
      },
      {
        icon: 'lock-closed-outline',
        title: 'Then, “Always”',
        description: 'Keeps a race or workout going while the screen is locked.',
      },
      {
        icon: 'shield-checkmark-outline',
        title: 'It stays on your phone',
        description: 'No account and no internet needed.',
      },
    ],
  },
};
