import { useState, type ReactNode } from "react";

import { formatDate, formatDateWithYear } from "@/formats/time";
import { useNight } from "@/state/NightContext";
import { RADIUS } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";
import { addDays } from "@/utils/civilDate";

import { AppText } from "./AppText";
import { DatePicker } from "./DatePicker";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

interface DateStepperProps {
  date: string;
  onChange(date: string): void;
}

/** Selects a night: one step back or forward, or any date from the picker. */
export function DateStepper({ date, onChange }: DateStepperProps): ReactNode {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous night"
        variant="plain"
        hasHaptic
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        aria-label={`Choose a date, ${formatDateWithYear(date)}`}
        onPress={() => setIsPickerOpen(true)}
      >
        <AppText variant="detailStrong" color="body">
          {formatDate(date)}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next night"
        variant="plain"
        hasHaptic
        onPress={() => onChange(addDays(date, 1))}
      />
      <DatePicker
        isOpen={isPickerOpen}
        date={date}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Row>
  );
}

/** A `DateStepper` for the app's selected night. */
export function NightStepper(): ReactNode {
  const { night, selectDate } = useNight();
  return <DateStepper date={night.date} onChange={selectDate} />;
}

const useStyles = createStylesHook((palette) => ({
  stepper: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
}));
