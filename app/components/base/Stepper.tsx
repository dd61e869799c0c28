import clamp from "lodash/clamp"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { translate } from "app/i18n/translate"

import { announceMessage } from "./announcements"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import type { IconName } from "./icons"
import { Row } from "./Row"
import { Stack } from "./Stack"
import { Text } from "./Text"

interface StepperProps {
  label: string
  subtitle?: string
  icon: IconName
  value: number
  min: number
  max: number
  step?: number
  onChange: (value: number) => void
  formatValue?: (value: number) => string
  isDisabled?: boolean
}

/** A row for a `Card`. The buttons wrap below the label when space runs out. */
export function Stepper({
  label,
  subtitle,
  icon,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
  isDisabled = false,
}: StepperProps): ReactElement {
  function changeValue(delta: number): void {
    const nextValue = clamp(value + delta, min, max)
    onChange(nextValue)
    announceMessage(formatValue(nextValue))
  }

  return (
    <Row canWrap justify="flex-end" paddingX="lg" paddingY="sm">
      <Row gap="md" style={styles.texts}>
        <Icon name={icon} size={22} />
        <Stack isFlexible gap="xxs">
          <Text>{label}</Text>
          {subtitle ? (
            <Text preset="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <Row gap="xxs">
        <IconButton
          preset="tinted"
          icon="minus"
          label={translate("common.decrease", { label })}
          isDisabled={isDisabled || value <= min}
          onPress={() => changeValue(-step)}
        />
        <Text preset="bodyStrong" align="center" isTabular style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          preset="tinted"
          icon="plus"
          label={translate("common.increase", { label })}
          isDisabled={isDisabled || value >= max}
          onPress={() => changeValue(step)}
        />
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexBasis: 150 },
  value: { minWidth: 52 },
})
