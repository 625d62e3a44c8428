import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { AccessibilityInfo, TextInput, type TextInputProps } from "react-native";

import { MAX_QUERY_LENGTH } from "@/catalog/search";
import { RADIUS, SPACING } from "@/theme/metrics";
import { FONT_FAMILY, TEXT_STYLES } from "@/theme/typography";
import { createStylesHook, useIsRedMode, usePalette } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { useMaxFontScale } from "./FontScaleLimit";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";

/** Android opens no keyboard for a field that takes focus before its modal window has. */
const AUTO_FOCUS_DELAY_MS = 150;

interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

function InputBox({
  leading,
  trailing,
  isInvalid,
  autoFocus,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const maxFontScale = useMaxFontScale("body");
  // A dimmer red would lose its contrast, so in red mode weight tells a value from a placeholder.
  const isValueBold = useIsRedMode() && Boolean(inputProps.value);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);

  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <Row gap="sm" style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading && <Column style={styles.leading}>{leading}</Column>}
      <TextInput
        ref={inputRef}
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
        style={[styles.input, isValueBold && styles.boldValue]}
      />
      {trailing}
    </Row>
  );
}

export interface TextFieldProps extends Omit<InputBoxProps, "isInvalid"> {
  label: string;
  unit?: string;
  error?: string;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
}

/** A labelled input with its error beneath it. */
export function TextField({
  label,
  unit,
  error,
  isFlexible,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <Column gap="xs" isFlexible={isFlexible}>
      <AppText variant="caption" aria-hidden>
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        isInvalid={error !== undefined}
        trailing={
          unit ? (
            <AppText variant="detail" color="secondary" style={styles.unit}>
              {unit}
            </AppText>
          ) : null
        }
        {...inputProps}
      />
      {error ? (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} color="bad" />
          <AppText variant="caption" color="bad" role="alert" style={styles.error}>
            {error}
          </AppText>
        </Row>
      ) : null}
    </Column>
  );
}

interface SearchFieldProps extends TextInputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <InputBox
      aria-label={props.placeholder}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search-outline" size={18} color="secondary" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  box: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    paddingLeft: SPACING.md,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: palette.title,
  },
  boldValue: { fontFamily: FONT_FAMILY.strong },
  leading: { marginLeft: SPACING.md, marginRight: -SPACING.md },
  error: { flex: 1 },
  unit: { marginRight: SPACING.md },
}));
