import { type ReactElement, type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "./AppText";
import { defineThemedStyles, useTheme } from "./hooks/useTheme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { MAX_FONT_SCALE, RADII, TEXT_STYLES } from "./theme";

interface InputBoxProps extends TextInputProps {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function InputBox({
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
}

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="caption">{label}</AppText>
      <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
      {message ? (
        <AppText
          variant="caption"
          color={error ? "danger" : "secondaryText"}
          role={error ? "alert" : undefined}
          aria-live={error ? "polite" : undefined}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <InputBox
      aria-label={props.placeholder}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" size={22} color="secondaryText" />}
      trailing={
        props.value !== "" && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              tone="plain"
              iconColor="secondaryText"
              onPress={() => props.onChangeText("")}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: colors.mutedSurface,
    backgroundColor: colors.mutedSurface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 88, paddingVertical: 10, lineHeight: 22, textAlignVertical: "top" },
  clearButton: { marginRight: -12 },
}));
