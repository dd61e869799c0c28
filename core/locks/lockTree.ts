import groupBy from "lodash/groupBy"
import sortBy from "lodash/sortBy"
import sumBy from "lodash/sumBy"

import type { Group } from "core/groups/group"

export interface GroupItem {
  type: "group"
  /** Null for Ungrouped. */
  groupId: string | null
  /** 1 for a top-level group. */
  depth: number
  /** The listed locks, including those of subgroups. */
  lockCount: number
  isCollapsed: boolean
}

export interface LockItem {
  type: "lock"
  lockId: string
  /** The position among the group's direct locks. */
  isFirst: boolean
  isLast: boolean
}

export type LockTreeItem = GroupItem | LockItem

interface LockTreeOptions {
  getDirectLockIds: (groupId: string | null) => string[]
  collapsedGroupIds: readonly (string | null)[]
  includesEmptyGroups: boolean
}

interface Subtree {
  items: LockTreeItem[]
  lockCount: number
}

/** Lists each group's header, then its locks, then its subgroups. Ungrouped is last, if it has locks. */
export function flattenLockTree(
  groups: readonly Group[],
  { getDirectLockIds, collapsedGroupIds, includesEmptyGroups }: LockTreeOptions,
): LockTreeItem[] {
  const sortedGroups = sortBy(groups, "sortOrder")
  const childrenByParentId = groupBy(sortedGroups, "parentId")

  function createSubtree(groupId: string | null, depth: number): Subtree {
    const children = groupId === null ? [] : (childrenByParentId[groupId] ?? [])
    const subtrees = children.map(({ id }) => createSubtree(id, depth + 1))
    const lockIds = getDirectLockIds(groupId)
    const lockCount = lockIds.length + sumBy(subtrees, "lockCount")
    if (lockCount === 0 && (groupId === null || !includesEmptyGroups)) {
      return { items: [], lockCount }
    }
    const isCollapsed = collapsedGroupIds.includes(groupId)
    const header: GroupItem = { type: "group", groupId, depth, lockCount, isCollapsed }
    const contents = isCollapsed
      ? []
      : [...createLockItems(lockIds), ...subtrees.flatMap(({ items }) => items)]
    return { items: [header, ...contents], lockCount }
  }

  const rootIds = sortedGroups.filter(({ parentId }) => parentId === null).map(({ id }) => id)
  return [...rootIds, null].flatMap((groupId) => createSubtree(groupId, 1).items)
}

function createLockItems(lockIds: string[]): LockItem[] {
  return lockIds.map((lockId, index) => ({
    type: "lock",
    lockId,
    isFirst: index === 0,
    isLast: index === lockIds.length - 1,
  }))
}
