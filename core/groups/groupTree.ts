/** Queries over a valid tree. Pass a stored list through `repairGroups` first. */
import groupBy from "lodash/groupBy"
import sortBy from "lodash/sortBy"

import { type Group, MAX_GROUP_DEPTH } from "./group"
import { GroupError } from "./GroupError"

export interface GroupNode {
  group: Group
  /** 1 for a top-level group. */
  depth: number
}

export function getGroup(groups: readonly Group[], groupId: string): Group {
  const group = groups.find(({ id }) => id === groupId)
  if (!group) {
    throw new GroupError("not_found", `No group has the id "${groupId}"`)
  }
  return group
}

/** Returns the direct children of `parentId` in display order. Null means the top level. */
export function getChildGroups(groups: readonly Group[], parentId: string | null): Group[] {
  return sortBy(
    groups.filter((group) => group.parentId === parentId),
    "sortOrder",
  )
}

/** Returns the ancestors of `groupId` from the top level down, and then the group itself. */
export function getGroupPath(groups: readonly Group[], groupId: string): Group[] {
  const group = getGroup(groups, groupId)
  return group.parentId === null ? [group] : [...getGroupPath(groups, group.parentId), group]
}

/** Returns 1 for a top-level group, and 0 for null, the top level itself. */
export function getGroupDepth(groups: readonly Group[], groupId: string | null): number {
  return groupId === null ? 0 : getGroupPath(groups, groupId).length
}

/** Lists the groups below `rootId` in display order, with depths relative to `rootId`. */
export function listGroupsDepthFirst(
  groups: readonly Group[],
  rootId: string | null = null,
): GroupNode[] {
  const childrenByParentId = groupBy(sortBy(groups, "sortOrder"), "parentId")

  function listSubtrees(siblings: Group[], depth: number): GroupNode[] {
    return siblings.flatMap((group) => [
      { group, depth },
      ...listSubtrees(childrenByParentId[group.id] ?? [], depth + 1),
    ])
  }

  return listSubtrees(getChildGroups(groups, rootId), 1)
}

/** The result excludes `groupId`. */
export function getDescendantIds(groups: readonly Group[], groupId: string): string[] {
  return listGroupsDepthFirst(groups, groupId).map(({ group }) => group.id)
}

/** Returns the greatest depth that a parent of `groupId`, or of a new group if null, may have. */
export function getMaxParentDepth(groups: readonly Group[], groupId: string | null): number {
  const descendants = groupId === null ? [] : listGroupsDepthFirst(groups, groupId)
  const subtreeHeight = 1 + Math.max(0, ...descendants.map(({ depth }) => depth))
  return MAX_GROUP_DEPTH - subtreeHeight
}
