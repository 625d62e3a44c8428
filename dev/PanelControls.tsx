import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { NAVY_PALETTE } from "@/theme/palettes";

interface OptionRowProps<Option extends string> {
  title: string;
  options: readonly Option[];
  selectedOption?: Option;
  onSelect(option: Option): void;
}

export function OptionRow<Option extends string>({
  title,
  options,
  selectedOption,
  onSelect,
}: OptionRowProps<Option>): ReactNode {
  return (
    <View>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={option}
            role="button"
            onPress={() => onSelect(option)}
            style={[styles.option, option === selectedOption && styles.selected]}
          >
            <Text style={styles.optionText}>{option}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

interface StateControlProps<State extends string> {
  title: string;
  fake: { getState(): State; setState(state: State): void };
  states: readonly NoInfer<State>[];
}

/** Switches one fake between its states. */
export function StateControl<State extends string>({
  title,
  fake,
  states,
}: StateControlProps<State>): ReactNode {
  const [state, setState] = useState(fake.getState);

  function selectState(nextState: State): void {
    fake.setState(nextState);
    setState(nextState);
  }

  return <OptionRow title={title} options={states} selectedOption={state} onSelect={selectState} />;
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.xs, fontSize: 12, color: NAVY_PALETTE.accent },
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  option: {
    padding: SPACING.sm,
    borderRadius: RADIUS.cell,
    borderWidth: 1,
    borderColor: NAVY_PALETTE.controlBorder,
  },
  selected: { borderColor: NAVY_PALETTE.accent, backgroundColor: NAVY_PALETTE.accentFill },
  optionText: { fontSize: 12, color: NAVY_PALETTE.title },
});
