import sumBy from "lodash/sumBy"

import type { LockModel } from "app/models/locks/LockModel"
import type { Group } from "core/groups/group"
import { getChildGroups } from "core/groups/groupTree"

interface RowPosition {
  /** The id of the row's group or lock. */
  key: string
  /** 1 for a top-level group and its locks. */
  depth: number
  /** Whether the next row belongs to another group. */
  isLast: boolean
}

export interface HeadingRow extends RowPosition {
  kind: "heading"
  /** Null for Ungrouped. */
  group: Group | null
  /** Includes the locks of all subgroups. */
  lockCount: number
  subgroupCount: number
}

export interface LockRow extends RowPosition {
  kind: "lock"
  lock: LockModel
}

export type OutlineRow = HeadingRow | LockRow

/** Lists each group's heading and direct locks, depth first, and then Ungrouped. */
export function listOutlineRows(
  groups: readonly Group[],
  getLocks: (groupId: string | null) => LockModel[],
): OutlineRow[] {
  function listSubtreeRows(group: Group | null, depth: number): [HeadingRow, ...OutlineRow[]] {
    const locks = getLocks(group?.id ?? null)
    const subgroups = group ? getChildGroups(groups, group.id) : []
    const subtrees = subgroups.map((subgroup) => listSubtreeRows(subgroup, depth + 1))
    const heading: HeadingRow = {
      kind: "heading",
      key: group?.id ?? "ungrouped",
      depth,
      isLast: locks.length === 0,
      group,
      lockCount: locks.length + sumBy(subtrees, ([subheading]) => subheading.lockCount),
      subgroupCount: subgroups.length,
    }
    const lockRows = locks.map((lock, index): LockRow => {
      return { kind: "lock", key: lock.id, depth, isLast: index === locks.length - 1, lock }
    })
    return [heading, ...lockRows, ...subtrees.flat()]
  }

  return [...getChildGroups(groups, null), null].flatMap((group) => listSubtreeRows(group, 1))
}

/**
 * Returns the id of the nearest group above a row that is dragged from `fromIndex` to `toIndex`,
 * or null for Ungrouped. A row dropped above every heading belongs to the first.
 */
export function getDropGroupId(
  rows: readonly OutlineRow[],
  fromIndex: number,
  toIndex: number,
): string | null {
  const rowsAbove = rows.filter((_, index) => index !== fromIndex).slice(0, Math.max(toIndex, 1))
  const headings = rowsAbove.filter((row) => row.kind === "heading")
  return headings.at(-1)?.group?.id ?? null
}
