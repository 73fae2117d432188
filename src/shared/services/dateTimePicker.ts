export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. Neither has a time zone. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
