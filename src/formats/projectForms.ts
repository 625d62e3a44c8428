import { z } from "zod";

import { sumHours } from "@/planning/projectProgress";

import { createNumberField } from "./numbers";

const GOAL_HOURS_LIMITS = { minimum: 0.5, maximum: 1000 } as const;
const MAX_NIGHT_HOURS = 24;

export const goalFormSchema = z.object({
  goalHours: createNumberField({ label: "Goal", unit: "h", ...GOAL_HOURS_LIMITS }),
});

export const logFormSchema = z.object({
  panelHours: z
    .array(
      createNumberField({
        label: "Hours",
        unit: "h",
        minimum: 0,
        maximum: MAX_NIGHT_HOURS,
        defaultValue: 0,
      }),
    )
    .pipe(
      z
        .array(z.number())
        .refine((hours) => sumHours(hours) > 0, {
          message: "Enter the hours you imaged",
          path: [0],
        })
        .refine((hours) => sumHours(hours) <= MAX_NIGHT_HOURS, {
          message: `The panels add up to more than ${MAX_NIGHT_HOURS} h`,
          path: [0],
        }),
    ),
});

/** Returns the log form's text for `panelHours`. A panel without hours is blank. */
export function createLogFormInput(panelHours: readonly number[]): z.input<typeof logFormSchema> {
  return { panelHours: panelHours.map((hours) => (hours > 0 ? String(hours) : "")) };
}
