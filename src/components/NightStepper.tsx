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

/** Selects the night: one step back or forward, or any date from the picker. */
export function NightStepper(): ReactNode {
  const styles = useStyles();
  const { night, selectDate } = useNight();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous night"
        variant="plain"
        hasHaptic
        onPress={() => selectDate(addDays(night.date, -1))}
      />
      <Touchable
        aria-label={`Choose a date, ${formatDateWithYear(night.date)}`}
        onPress={() => setIsPickerOpen(true)}
      >
        <AppText variant="detailStrong" color="body">
          {formatDate(night.date)}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next night"
        variant="plain"
        hasHaptic
        onPress={() => selectDate(addDays(night.date, 1))}
      />
      <DatePicker
        isOpen={isPickerOpen}
        date={night.date}
        onSelect={selectDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  stepper: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
}));
