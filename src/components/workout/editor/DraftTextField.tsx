import type { ComponentProps, ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { WorkoutDraft } from '../../../domain/workout/editor/draft';
import { TextField } from '../../ui/TextField';

type TextPath = FieldPathByValue<WorkoutDraft, string>;
type DraftTextFieldProps = ComponentProps<typeof TextField> & { name: TextPath };

/** A text field bound to a value of the editor's form, with that value's error. */
export function DraftTextField({ name, ...fieldProps }: DraftTextFieldProps): ReactNode {
  const { field, fieldState } = useController<WorkoutDraft, TextPath>({ name });
  return (
    <TextField
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      style={fieldProps.multiline && styles.multiline}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 50 } });
