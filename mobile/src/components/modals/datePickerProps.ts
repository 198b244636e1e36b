export interface DatePickerProps {
  title: string;
  value: string | null;
  min?: string;
  max?: string;
  onPick(date: string): void;
  onClose(): void;
}
