/** An inline, controlled field for a date and a time. */
export interface DateTimePickerProps {
  accessibilityLabel: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
}
