import { Platform, type KeyboardTypeOptions } from 'react-native';

/** The numeric keypads have no colon. On Android, `visible-password` adds a row of digits. */
export const TIME_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  android: 'visible-password',
  default: 'numbers-and-punctuation',
});
