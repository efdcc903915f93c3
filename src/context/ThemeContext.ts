import { createContext } from 'react';

import type { ThemeMode } from '../domain/profile/types';

export const ThemeContext = createContext<ThemeMode>('system');
