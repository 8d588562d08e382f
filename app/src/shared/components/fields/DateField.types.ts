import type { FieldProps } from './Field';

/** Days are `YYYY-MM-DD`. An optional field can be cleared. */
export interface DateFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (day: string | null) => void;
  min?: string;
  max?: string;
}
