import { DateTime } from "luxon";
import { useMemo, type ReactNode } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { usePalette } from "@/theme/usePalette";

const MIN_DATE = new Date(1900, 0, 1);
const MAX_DATE = new Date(2100, 11, 31);

interface DatePickerProps {
  isOpen: boolean;
  /** Civil date. */
  date: string;
  /** Called after `onClose`. */
  onSelect(date: string): void;
  onClose(): void;
}

/** The system's date picker. It works in the phone's zone, so dates pass through noon in that zone. */
export function DatePicker({ isOpen, date, onSelect, onClose }: DatePickerProps): ReactNode {
  const palette = usePalette();
  const pickerDate = useMemo(() => new Date(`${date}T12:00:00`), [date]);
  return (
    <DateTimePickerModal
      isVisible={isOpen}
      mode="date"
      date={pickerDate}
      minimumDate={MIN_DATE}
      maximumDate={MAX_DATE}
      isDarkModeEnabled
      themeVariant="dark"
      textColor={palette.title}
      buttonTextColorIOS={palette.accent}
      pickerStyleIOS={{ alignItems: "center" }}
      pickerContainerStyleIOS={{ backgroundColor: palette.surface }}
      onConfirm={(selectedDate) => {
        onClose();
        onSelect(DateTime.fromJSDate(selectedDate).toISODate() ?? date);
      }}
      onCancel={onClose}
    />
  );
}
