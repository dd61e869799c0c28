import partition from "lodash/partition"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Text } from "app/components/base/Text"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import { useAppStores } from "app/models/AppContext"
import type { RootScreenProps } from "app/navigators/routes"
import { hasAccessEnded } from "core/sharing/issuedShare"

import { NotRevocableBanner } from "./NotRevocableBanner"
import { RemoveButton } from "./RemoveButton"
import { RevokeButton } from "./RevokeButton"
import { SharedLockSection } from "./SharedLockSection"
import { ShareOverview } from "./ShareOverview"

export const IssuedShareDetailScreen = observer(function IssuedShareDetailScreen({
  navigation,
  route,
}: RootScreenProps<"IssuedShareDetail">): ReactElement {
  const { issuedShares } = useAppStores()
  const { formatDateTime } = useDateFormats()
  const title = translate("sharing.issued.detailTitle")

  const share = issuedShares.findById(route.params.issuedShareId)
  if (!share) {
    // The share was just removed, and the screen is closing.
    return <PushedScreen title={title} />
  }

  const state = issuedShares.getState(share)
  const [endedLocks, liveLocks] = partition(state.locks, ({ status }) => hasAccessEnded(status))
  const isPending = state.status === "revocation_pending"
  let footer: ReactElement | null = null
  if (state.status === "active") {
    footer = <RevokeButton share={share} />
  } else if (!isPending) {
    footer = (
      <RemoveButton
        share={share}
        hasEnded={liveLocks.length === 0}
        onRemoved={() => navigation.goBack()}
      />
    )
  }
  return (
    <PushedScreen title={title} footer={footer}>
      <ShareOverview share={share} state={state} />
      {isPending && <BluetoothBanner />}
      <NotRevocableBanner locks={state.locks} />
      <SharedLockSection
        title={translate(
          share.isRevocationRequested
            ? "sharing.issued.remainingLocks"
            : "sharing.issued.liveLocks",
        )}
        locks={liveLocks}
      />
      <SharedLockSection title={translate("sharing.issued.endedLocks")} locks={endedLocks} />
      <Text preset="caption" color="textSecondary" align="center">
        {translate("sharing.issued.created", { time: formatDateTime(share.createdAt) })}
      </Text>
    </PushedScreen>
  )
})
