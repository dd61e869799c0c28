import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { Section } from "app/components/base/Section"
import { NameSheet } from "app/components/forms/NameSheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useRootNavigation } from "app/navigators/routes"

export const SharingSection = observer(function SharingSection(): ReactElement {
  const { issuedShares, settings } = useAppStores()
  const navigation = useRootNavigation()
  const [isLabelOpen, setIsLabelOpen] = useState(false)
  const pendingCount = issuedShares.all.filter(
    (share) => issuedShares.getState(share).status === "revocation_pending",
  ).length
  return (
    <Section title={translate("settings.sharing.section")}>
      <Card>
        <ListRow
          icon="user"
          title={translate("settings.sharing.label")}
          value={settings.userLabel}
          onPress={() => setIsLabelOpen(true)}
        />
        <ListRow
          icon="share-network"
          title={translate("sharing.issued.title")}
          subtitle={
            pendingCount > 0
              ? translate("settings.sharing.pendingCount", { count: pendingCount })
              : undefined
          }
          onPress={() => navigation.navigate("IssuedShares")}
        />
        <ListRow
          icon="clipboard-text"
          title={translate("sharing.import.pasteTitle")}
          onPress={() => navigation.navigate("ImportShare")}
        />
      </Card>
      <NameSheet
        isOpen={isLabelOpen}
        onClose={() => setIsLabelOpen(false)}
        title={translate("settings.sharing.label")}
        message={translate("settings.sharing.labelMessage")}
        label={translate("settings.sharing.labelField")}
        initialName={settings.userLabel}
        onSave={(text) => settings.setUserLabel(text)}
      />
    </Section>
  )
})
