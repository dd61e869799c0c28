import type { ReactElement } from "react"

import { Icon } from "app/components/base/Icon"
import { Row } from "app/components/base/Row"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { radii, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

/** Follows the oldest event that was read after the lock had overwritten part of its log. */
export function GapNotice(): ReactElement {
  const styles = useStyles()
  return (
    <Row accessible padding="md" style={styles.notice}>
      <Icon name="info" size={18} color="textSecondary" />
      <Text preset="caption" color="textSecondary">
        {translate("activity.gap")}
      </Text>
    </Row>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlBorder,
    borderRadius: radii.sm,
  },
}))
