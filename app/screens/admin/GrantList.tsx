import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { SectionedCardList } from "app/components/layout/SectionedCardList"
import { translate } from "app/i18n/translate"
import type { GrantListStore } from "app/models/admin/GrantListStore"
import type { Grant } from "core/transport/lockTypes"

import { GrantRow } from "./GrantRow"
import { RevokeGrantSheet } from "./RevokeGrantSheet"

export const GrantList = observer(function GrantList({
  list,
}: {
  list: GrantListStore
}): ReactElement {
  const [selectedGrant, setSelectedGrant] = useState<Grant | null>(null)
  const { phones, shares } = list
  return (
    <>
      <SectionedCardList
        sections={[
          { title: translate("admin.grants.phones", { count: phones.length }), items: phones },
          { title: translate("admin.grants.shares", { count: shares.length }), items: shares },
        ]}
        getKey={(grant) => grant.grantId}
        renderItem={(grant) => <GrantRow list={list} grant={grant} onRevoke={setSelectedGrant} />}
        footnote={translate("admin.grants.footnote")}
      />
      <RevokeGrantSheet list={list} grant={selectedGrant} onClose={() => setSelectedGrant(null)} />
    </>
  )
})
