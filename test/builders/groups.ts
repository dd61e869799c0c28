import type { Group } from "core/groups/group"
import { listGroupsDepthFirst } from "core/groups/groupTree"

/** Each key is a group's id and name, and each value is its parent's id. */
export function createGroups(parentIds: Record<string, string | null>): Group[] {
  return Object.entries(parentIds).map(([id, parentId], sortOrder) => ({
    id,
    name: id,
    parentId,
    sortOrder,
  }))
}

/** Returns the names in display order, with one dash for each level of nesting. */
export function formatOutline(groups: Group[]): string[] {
  return listGroupsDepthFirst(groups).map(({ group, depth }) => "-".repeat(depth - 1) + group.name)
}
