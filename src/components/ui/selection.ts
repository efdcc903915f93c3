export type Option<Value> = { value: Value; label: string; description?: string };

/** Props of every single-selection control. `label` names the group for screen readers. */
export type SelectionProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function createOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}
