import { translate } from "app/i18n/translate"
import type { GroupStore } from "app/models/groups/GroupStore"

/** A `groupId` of null is Ungrouped. */
export function getGroupName(groups: GroupStore, groupId: string | null): string {
  return groups.findById(groupId)?.name ?? translate("status.ungrouped")
}

/** For example, "Vans › Van 1". */
export function formatGroupPath(groups: GroupStore, groupId: string | null): string {
  const names = groups.getPath(groupId).map((group) => group.name)
  return names.join(" › ") || translate("status.ungrouped")
}
