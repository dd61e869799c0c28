import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { CardSegment } from "app/components/base/CardSegment"
import { Section } from "app/components/base/Section"
import { spacing } from "app/theme/spacing"

interface ListSection<Item> {
  title: string
  items: Item[]
}

type ListEntry<Item> =
  | { type: "heading"; title: string }
  | { type: "item"; item: Item; isFirst: boolean; isLast: boolean }

interface SectionedCardListProps<Item> {
  /** A section without items is omitted. */
  sections: ListSection<Item>[]
  getKey: (item: Item) => string
  renderItem: (item: Item) => ReactElement
  footnote?: string
}

/** A virtualized list for a `fixed` screen, with one titled card for each section. */
export function SectionedCardList<Item>({
  sections,
  getKey,
  renderItem,
  footnote,
}: SectionedCardListProps<Item>): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      data={sections.filter(({ items }) => items.length > 0).flatMap(createEntries)}
      keyExtractor={(entry) => (entry.type === "heading" ? entry.title : getKey(entry.item))}
      getItemType={(entry) => entry.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: entry }) =>
        entry.type === "heading" ? (
          <View style={styles.caption}>
            <Section title={entry.title} />
          </View>
        ) : (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderItem(entry.item)}
          </CardSegment>
        )
      }
      ListFooterComponent={
        <View style={styles.caption}>
          <Section footnote={footnote} />
        </View>
      }
    />
  )
}

function createEntries<Item>({ title, items }: ListSection<Item>): ListEntry<Item>[] {
  return [
    { type: "heading", title },
    ...items.map((item, index): ListEntry<Item> => ({
      type: "item",
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  caption: { paddingTop: spacing.md, paddingBottom: spacing.sm },
})
