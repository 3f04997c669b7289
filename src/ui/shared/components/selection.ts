export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
