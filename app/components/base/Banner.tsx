import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { translate } from "app/i18n/translate"
import { type Tone, toneColors } from "app/theme/colors"
import { radii, sizes, spacing } from "app/theme/spacing"
import { useTheme } from "app/theme/theme"

import { useAnnouncement } from "./announcements"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import type { IconName } from "./icons"
import { Stack } from "./Stack"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

const ICON_SIZE = 20
const PADDING = 14
const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "info-fill",
  primary: "check-circle-fill",
  unlocked: "warning-fill",
  error: "warning-circle-fill",
}

interface BannerProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  /** Makes the text a button with a chevron. */
  onPress?: () => void
  action?: { label: string; onPress: () => void }
  onDismiss?: () => void
}

export function Banner({
  message,
  title,
  tone = "error",
  icon = TONE_ICONS[tone],
  onPress,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, tint } = toneColors[tone]
  const emphasisColor = tone === "neutral" ? "text" : foreground
  const contentStyle = [styles.content, onDismiss && styles.dismissibleContent]
  const label = title ? `${title}. ${message}` : message
  useAnnouncement(tone === "neutral" ? null : label)
  const content = (
    <>
      <Icon name={icon} size={ICON_SIZE} color={foreground} />
      <Stack isFlexible gap="xxs">
        {title ? (
          <Text preset="labelStrong" color={emphasisColor}>
            {title}
          </Text>
        ) : null}
        <Text preset={title ? "caption" : "label"} color={title ? "text" : emphasisColor}>
          {message}
        </Text>
      </Stack>
    </>
  )
  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <View style={styles.header}>
        {onPress ? (
          <Touchable aria-label={label} onPress={onPress} style={contentStyle}>
            {content}
            <View style={styles.chevron}>
              <Icon name="caret-right" size={16} color={foreground} />
            </View>
          </Touchable>
        ) : (
          <View accessible role={tone === "error" ? "alert" : "status"} style={contentStyle}>
            {content}
          </View>
        )}
        {onDismiss && (
          <IconButton
            icon="x"
            size={18}
            color={foreground}
            label={translate("common.dismiss")}
            onPress={onDismiss}
          />
        )}
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text preset="labelStrong" color={foreground}>
            {action.label}
          </Text>
          <Icon name="arrow-right" size={16} color={foreground} />
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.md },
  header: { flexDirection: "row", alignItems: "flex-start" },
  content: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: PADDING,
  },
  dismissibleContent: { paddingRight: 0 },
  chevron: { alignSelf: "center" },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginTop: -PADDING,
    paddingLeft: PADDING + ICON_SIZE + spacing.md,
    paddingRight: PADDING,
  },
})
