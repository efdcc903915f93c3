import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

export type FieldProps = {
  label: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
};

/** A label above an input, and its hint or error below it. */
export function Field({
  label,
  error,
  hint,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldMessage({ error, hint }: Pick<FieldProps, 'error' | 'hint'>): ReactNode {
  const message = error ?? hint;
  if (!message) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      tone={error ? 'red' : 'secondary'}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
