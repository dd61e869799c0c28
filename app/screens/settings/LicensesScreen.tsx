import { type ReactElement, useState } from "react"

import { Button } from "app/components/base/Button"
import { Card } from "app/components/base/Card"
import { Header } from "app/components/base/Header"
import { ListRow } from "app/components/base/ListRow"
import { Screen } from "app/components/base/Screen"
import { Sheet } from "app/components/base/Sheet"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import type { RootScreenProps } from "app/navigators/routes"
import licenses from "assets/licenses/licenses.json"

type LicensedWork = (typeof licenses.works)[number]

export function LicensesScreen({ navigation }: RootScreenProps<"Licenses">): ReactElement {
  const [openWork, setOpenWork] = useState<LicensedWork | null>(null)
  const text = openWork?.paragraphIndexes.map((index) => licenses.paragraphs[index]).join("\n\n")
  return (
    <Screen
      header={
        <Header title={translate("settings.licenses.title")} onBack={() => navigation.goBack()} />
      }
    >
      <Text preset="callout" color="textSecondary">
        {translate("settings.licenses.introduction")}
      </Text>
      <Card>
        {licenses.works.map((work) => (
          <ListRow
            key={work.name}
            title={work.name}
            subtitle={work.license}
            onPress={() => setOpenWork(work)}
          />
        ))}
      </Card>
      <Sheet
        isOpen={openWork !== null}
        onClose={() => setOpenWork(null)}
        overline={openWork?.license}
        title={openWork?.name ?? ""}
      >
        <Text preset="caption">{text === "" ? translate("settings.licenses.noText") : text}</Text>
        <Button
          preset="secondary"
          label={translate("common.close")}
          onPress={() => setOpenWork(null)}
        />
      </Sheet>
    </Screen>
  )
}
