import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { Section } from "app/components/base/Section"
import { translate } from "app/i18n/translate"
import { useAppServices } from "app/models/AppContext"
import { useRootNavigation } from "app/navigators/routes"

export function AboutSection(): ReactElement {
  const navigation = useRootNavigation()
  const { deviceInformation } = useAppServices()
  const { appVersion, buildNumber, deviceModel, operatingSystem } = deviceInformation
  return (
    <Section title={translate("settings.about.section")}>
      <Card>
        <ListRow
          icon="info"
          title={translate("settings.about.version")}
          value={translate("settings.about.versionValue", { appVersion, buildNumber })}
        />
        <ListRow
          icon="device-mobile"
          title={translate("settings.about.device")}
          value={deviceModel}
        />
        <ListRow icon="cpu" title={translate("settings.about.system")} value={operatingSystem} />
        <ListRow
          icon="file-text"
          title={translate("settings.licenses.title")}
          onPress={() => navigation.navigate("Licenses")}
        />
      </Card>
    </Section>
  )
}
