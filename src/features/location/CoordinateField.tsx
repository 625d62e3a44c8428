import type { ReactNode } from "react";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/Stack";
import { TextField, type TextFieldProps } from "@/components/TextField";
import {
  changeCoordinateText,
  changeHemisphere,
  type CoordinateAxis,
  type CoordinateInput,
} from "@/formats/coordinateForm";
import { SPACING } from "@/theme/metrics";

const AXIS_TEXTS = {
  lat: { label: "Latitude", positiveName: "North", negativeName: "South" },
  lon: { label: "Longitude", positiveName: "East", negativeName: "West" },
};

interface CoordinateFieldProps extends Pick<TextFieldProps, "error" | "autoFocus" | "ref"> {
  axis: CoordinateAxis;
  input: CoordinateInput;
  onChange(input: CoordinateInput): void;
}

/** An angle in degrees with its hemisphere control. */
export function CoordinateField({
  axis,
  input,
  onChange,
  ...fieldProps
}: CoordinateFieldProps): ReactNode {
  const { label, positiveName, negativeName } = AXIS_TEXTS[axis];

  function renderHemisphere(name: string, isNegative: boolean): ReactNode {
    return (
      <Chip
        label={name[0]}
        aria-label={name}
        isSelected={input.isNegative === isNegative}
        onPress={() => onChange(changeHemisphere(input, isNegative))}
      />
    );
  }

  return (
    <TextField
      label={label}
      placeholder="Degrees"
      keyboardType="decimal-pad"
      value={input.text}
      onChangeText={(text) => onChange(changeCoordinateText(axis, input, text))}
      trailing={
        <Row gap="xs" style={{ padding: SPACING.xs }}>
          {renderHemisphere(positiveName, false)}
          {renderHemisphere(negativeName, true)}
        </Row>
      }
      {...fieldProps}
    />
  );
}
