export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

/** Turns a table of labels into choices, in the table's order. */
export function choicesOf<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.entries(labels) as [Value, string][]).map(([value, label]) => ({ value, label }));
}
