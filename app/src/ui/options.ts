export interface Option<Value> {
  value: Value;
  label: string;
  /** Under the label, in a `Select`'s dialog. */
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

export const optionsOf = <Value extends string | number>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): Option<Value>[] => values.map((value) => ({ value, label: labels[value] }));

export const booleanOptions = (labelOf: (value: boolean) => string): Option<boolean>[] =>
  [false, true].map((value) => ({ value, label: labelOf(value) }));
