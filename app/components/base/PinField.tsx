import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"

import { translate } from "app/i18n/translate"
import { typography } from "app/theme/typography"

import { IconButton } from "./IconButton"
import { TextField, type TextFieldProps } from "./TextField"

interface PinFieldProps extends Omit<TextFieldProps, "accessory" | "maxLength"> {
  value: string
  onChangeText: (pin: string) => void
}

/** Removes whitespace only: truncating or filtering a pasted PIN would silently change it. */
export function PinField({ onChangeText, ...props }: PinFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <TextField
      inputMode="numeric"
      autoComplete="off"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      style={props.value !== "" && styles.digits}
      {...props}
      onChangeText={(text) => onChangeText(text.replace(/\s/g, ""))}
      accessory={
        <IconButton
          icon={isRevealed ? "eye-slash" : "eye"}
          color="textSecondary"
          label={translate(isRevealed ? "common.hidePin" : "common.showPin")}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  digits: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: 4,
  },
})
