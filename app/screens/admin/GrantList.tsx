import { FlashList } from "@shopify/flash-list"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { CardSegment } from "app/components/base/CardSegment"
import { Section } from "app/components/base/Section"
import { Stack } from "app/components/base/Stack"
import { translate } from "app/i18n/translate"
import type { GrantListStore } from "app/models/admin/GrantListStore"
import { spacing } from "app/theme/spacing"
import type { Grant } from "core/transport/lockTypes"

import { GrantRow } from "./GrantRow"

type ListItem =
  | { type: "heading"; key: string; title: string }
  | { type: "grant"; key: string; grant: Grant; isFirst: boolean; isLast: boolean }

interface GrantListProps {
  list: GrantListStore
  onRevoke: (grant: Grant) => void
}

export const GrantList = observer(function GrantList({
  list,
  onRevoke,
}: GrantListProps): ReactElement {
  return (
    <FlashList
      data={[...createItems("phones", list.phones), ...createItems("shares", list.shares)]}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        item.type === "heading" ? (
          <View style={styles.heading}>
            <Section title={item.title} />
          </View>
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <GrantRow list={list} grant={item.grant} onRevoke={onRevoke} />
          </CardSegment>
        )
      }
      ListFooterComponent={
        <Stack paddingY="md">
          <Section footnote={translate("admin.grants.footnote")} />
        </Stack>
      }
    />
  )
})

function createItems(section: "phones" | "shares", grants: Grant[]): ListItem[] {
  if (grants.length === 0) {
    return []
  }
  const title = translate(`admin.grants.${section}`, { count: grants.length })
  return [
    { type: "heading", key: section, title },
    ...grants.map((grant, index): ListItem => ({
      type: "grant",
      key: grant.grantId,
      grant,
      isFirst: index === 0,
      isLast: index === grants.length - 1,
    })),
  ]
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
})
