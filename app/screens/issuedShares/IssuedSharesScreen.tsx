import { FlashList } from "@shopify/flash-list"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { Button } from "app/components/base/Button"
import { CardSegment } from "app/components/base/CardSegment"
import { EmptyState } from "app/components/base/EmptyState"
import { Header } from "app/components/base/Header"
import { Screen } from "app/components/base/Screen"
import { SharesIllustration } from "app/components/illustrations/SharesIllustration"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { RootScreenProps } from "app/navigators/routes"
import { spacing } from "app/theme/spacing"

import { IssuedShareRow } from "./IssuedShareRow"

export const IssuedSharesScreen = observer(function IssuedSharesScreen({
  navigation,
}: RootScreenProps<"IssuedShares">): ReactElement {
  const shares = useAppStores().issuedShares.all
  const header = (
    <Header title={translate("sharing.issued.title")} onBack={() => navigation.goBack()} />
  )

  if (shares.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<SharesIllustration />}
          title={translate("sharing.issued.emptyTitle")}
          message={translate("sharing.issued.emptyMessage")}
        >
          <Button
            label={translate("sharing.issued.goToLocks")}
            onPress={() => navigation.popTo("Tabs", { screen: "Locks" })}
          />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <Screen preset="fixed" header={header}>
      <FlashList
        data={shares}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === shares.length - 1}>
            <IssuedShareRow
              share={item}
              onPress={() => navigation.navigate("IssuedShareDetail", { issuedShareId: item.id })}
            />
          </CardSegment>
        )}
      />
    </Screen>
  )
})

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
})
