import { type ReactElement, useState } from "react"

import { Button } from "app/components/base/Button"
import { ListRow } from "app/components/base/ListRow"
import { Sheet } from "app/components/base/Sheet"
import { Text } from "app/components/base/Text"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { SectionedCardList } from "app/components/layout/SectionedCardList"
import { translate } from "app/i18n/translate"
import licenses from "assets/licenses/licenses.json"

type LicensedWork = (typeof licenses.works)[number]

export function LicensesScreen(): ReactElement {
  const [openWork, setOpenWork] = useState<LicensedWork | null>(null)
  const text = openWork?.paragraphIndexes.map((index) => licenses.paragraphs[index]).join("\n\n")
  return (
    <PushedScreen preset="fixed" title={translate("settings.licenses.title")}>
      <SectionedCardList
        sections={[{ title: translate("settings.licenses.heading"), items: licenses.works }]}
        getKey={(work) => work.name}
        renderItem={(work) => (
          <ListRow title={work.name} subtitle={work.license} onPress={() => setOpenWork(work)} />
        )}
      />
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
    </PushedScreen>
  )
}
