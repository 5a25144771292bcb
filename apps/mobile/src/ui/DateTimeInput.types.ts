export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty while unset or incomplete. */
  value: string;
  onChange(value: string): void;
  invalid?: boolean;
}
