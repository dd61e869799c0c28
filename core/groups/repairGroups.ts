import { type Group, MAX_GROUP_DEPTH } from "./group"

type ParentIds = Map<string, string | null>

/**
 * Makes a stored list a valid tree without dropping a group. A group with a missing parent, and
 * the first group of each cycle, move to the top level. A group that is too deep moves up to the
 * deepest level allowed.
 */
export function repairGroups(groups: readonly Group[]): Group[] {
  const parentIds: ParentIds = new Map(groups.map(({ id, parentId }) => [id, parentId]))
  for (const [id, parentId] of parentIds) {
    const hasMissingParent = parentId !== null && !parentIds.has(parentId)
    if (hasMissingParent || getAncestorIds(parentIds, id).includes(id)) {
      parentIds.set(id, null)
    }
  }
  return groups.map((group) => {
    const allowedAncestorIds = getAncestorIds(parentIds, group.id).slice(0, MAX_GROUP_DEPTH - 1)
    return { ...group, parentId: allowedAncestorIds.at(-1) ?? null }
  })
}

/** Returns the farthest ancestor first. The result includes `groupId` if it is in a cycle. */
function getAncestorIds(parentIds: ParentIds, groupId: string): string[] {
  const ancestorIds = new Set<string>()
  let parentId = parentIds.get(groupId)
  while (parentId && !ancestorIds.has(parentId)) {
    ancestorIds.add(parentId)
    parentId = parentIds.get(parentId)
  }
  return [...ancestorIds].reverse()
}
