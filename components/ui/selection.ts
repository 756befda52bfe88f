/** Props of every control that picks one of several values. */
export interface SelectionProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}
