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
  const { settings } = useAppStores()
  const navigation = useRootNavigation()
  const [isLabelOpen, setIsLabelOpen] = useState(false)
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
          title={translate("settings.sharing.issued")}
          onPress={() => navigation.navigate("IssuedShares")}
        />
        <ListRow
          icon="clipboard-text"
          title={translate("settings.sharing.paste")}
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
