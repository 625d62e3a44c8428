import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import { z } from "zod";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Sheet } from "@/components/Sheet";
import { roundPositionAngle } from "@/formats/coordinates";
import { createNumberField } from "@/formats/numbers";

interface AngleSheetProps {
  paDeg: number;
  onSubmit(paDeg: number): void;
  onClose(): void;
}

/** Negative angles are accepted, because plate solvers report them. */
const ANGLE_SCHEMA = z.object({
  paDeg: createNumberField({ label: "The angle", minimum: -360, maximum: 360, unit: "°" }),
});

/** The numeric keyboards of iOS have no minus key. */
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export function AngleSheet({ paDeg, onSubmit, onClose }: AngleSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ANGLE_SCHEMA),
    defaultValues: { paDeg: String(roundPositionAngle(paDeg, 1)) },
  });
  const submitAngle = handleSubmit((values) => onSubmit(roundPositionAngle(values.paDeg, 1)));

  return (
    <Sheet
      title="Position angle"
      onClose={onClose}
      footer={<Button label="Set angle" onPress={submitAngle} />}
    >
      <FormField
        control={control}
        name="paDeg"
        label="Degrees east of north"
        unit="°"
        keyboardType={SIGNED_DECIMAL_KEYBOARD}
        maxLength={12}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitAngle}
      />
      <AppText variant="caption">
        The direction of the frame’s top edge, which carries the handle. At 0° it faces north, and
        at 90° east.
      </AppText>
    </Sheet>
  );
}
