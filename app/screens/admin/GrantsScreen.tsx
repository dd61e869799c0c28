import type { ReactElement } from "react"

import { AdminGate } from "app/components/admin/AdminGate"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"

import { GrantsView } from "./GrantsView"

export function GrantsScreen({ route }: RootScreenProps<"Grants">): ReactElement {
  const lock = useRouteLock(route.params.lockId)
  return (
    <AdminGate lock={lock}>
      <GrantsView lock={lock} />
    </AdminGate>
  )
}
