import partition from "lodash/partition"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { SharesIllustration } from "app/components/illustrations/SharesIllustration"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { SectionedCardList } from "app/components/layout/SectionedCardList"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { RootScreenProps } from "app/navigators/routes"
import { hasAccessEnded } from "core/sharing/issuedShare"

import { IssuedShareRow } from "./IssuedShareRow"

export const IssuedSharesScreen = observer(function IssuedSharesScreen({
  navigation,
}: RootScreenProps<"IssuedShares">): ReactElement {
  const { issuedShares } = useAppStores()
  const title = translate("sharing.issued.title")

  if (issuedShares.all.length === 0) {
    return (
      <PushedScreen title={title}>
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
      </PushedScreen>
    )
  }

  const [endedShares, liveShares] = partition(issuedShares.all, (share) =>
    hasAccessEnded(issuedShares.getState(share).status),
  )
  return (
    <PushedScreen preset="fixed" title={title}>
      <SectionedCardList
        sections={[
          {
            title: translate("sharing.issued.liveShares", { count: liveShares.length }),
            items: liveShares,
          },
          {
            title: translate("sharing.issued.endedShares", { count: endedShares.length }),
            items: endedShares,
          },
        ]}
        getKey={(share) => share.id}
        renderItem={(share) => (
          <IssuedShareRow
            share={share}
            onPress={() => navigation.navigate("IssuedShareDetail", { issuedShareId: share.id })}
          />
        )}
      />
    </PushedScreen>
  )
})
