import { BottomSheetFlatList } from "@gorhom/bottom-sheet"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { spacing } from "app/theme/spacing"

import { Divider } from "./Divider"
import type { SheetProps } from "./Sheet"
import { SheetHeading } from "./SheetHeading"
import { SheetPortal } from "./SheetPortal"
import { Stack } from "./Stack"

const SNAP_POINTS = ["100%"]

interface ListSheetProps<Item> extends SheetProps {
  items: readonly Item[]
  getKey: (item: Item) => string
  renderItem: (item: Item) => ReactElement
  /** Pinned above the rows, such as a search field. */
  header?: ReactNode
  /** Pinned below the rows. */
  footer?: ReactNode
  emptyContent?: ReactElement
}

/** A full-height sheet with a virtualized list. Use `Sheet` for a few rows. */
export function ListSheet<Item>({
  isOpen,
  onClose,
  isDismissible,
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyContent,
  ...heading
}: ListSheetProps<Item>): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <SheetPortal
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={isDismissible}
      label={heading.title}
      snapPoints={SNAP_POINTS}
    >
      <Stack isFlexible padding="xs">
        <Stack gap="md" paddingX="lg" style={{ marginBottom: spacing.sm }}>
          <SheetHeading {...heading} />
          {header}
        </Stack>
        <BottomSheetFlatList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }: { item: Item }) => renderItem(item)}
          initialNumToRender={15}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={RowSeparator}
          ListEmptyComponent={emptyContent}
        />
        {footer ? (
          <Stack gap="sm" paddingX="lg" paddingY="md">
            {footer}
          </Stack>
        ) : null}
        <View style={{ height: insets.bottom }} />
      </Stack>
    </SheetPortal>
  )
}

function RowSeparator(): ReactElement {
  return (
    <Stack paddingX="lg">
      <Divider />
    </Stack>
  )
}
