import type { ReactElement } from "react"

import { Screen } from "app/components/base/Screen"
import { TabHeader } from "app/components/base/TabHeader"
import { StorageBanner } from "app/components/locks/StorageBanner"
import { translate } from "app/i18n/translate"

import { AboutSection } from "./AboutSection"
import { AppLockSection } from "./AppLockSection"
import { BatteryAndHistorySection } from "./BatteryAndHistorySection"
import { SharingSection } from "./SharingSection"

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title={translate("settings.title")} />}>
      <StorageBanner />
      <AppLockSection />
      <BatteryAndHistorySection />
      <SharingSection />
      <AboutSection />
    </Screen>
  )
}
