/** Each operation returns a new list or throws a `GroupError`. None validates names. */
import clamp from "lodash/clamp"
import keyBy from "lodash/keyBy"
import without from "lodash/without"

import type { Lock } from "core/locks/lock"

import { type Group, MAX_GROUP_COUNT, MAX_GROUP_DEPTH } from "./group"
import { GroupError } from "./GroupError"
import {
  getChildGroups,
  getGroup,
  getGroupDepth,
  getGroupPath,
  getMaxParentDepth,
} from "./groupTree"

export interface GroupDeletion {
  groups: Group[]
  /** The locks whose `groupId` the caller must set to null. */
  ungroupedLockIds: string[]
}

/** Adds the group after its siblings. */
export function createGroup(groups: readonly Group[], fields: Omit<Group, "sortOrder">): Group[] {
  if (groups.length >= MAX_GROUP_COUNT) {
    throw new GroupError("too_many_groups", `The limit of ${MAX_GROUP_COUNT} groups is reached`)
  }
  assertDepthAllowed(groups, null, fields.parentId)
  const group = { ...fields, sortOrder: 0 }
  const siblings = getChildGroups(groups, fields.parentId)
  return setChildGroups([...groups, group], fields.parentId, [...siblings, group])
}

export function renameGroup(groups: readonly Group[], groupId: string, name: string): Group[] {
  const renamedGroup = { ...getGroup(groups, groupId), name }
  return groups.map((group) => (group.id === groupId ? renamedGroup : group))
}

/** Moves the group and its subgroups after the children of `parentId`, unless already there. */
export function moveGroup(
  groups: readonly Group[],
  groupId: string,
  parentId: string | null,
): Group[] {
  const group = getGroup(groups, groupId)
  if (group.parentId === parentId) {
    return [...groups]
  }
  if (parentId !== null && getGroupPath(groups, parentId).includes(group)) {
    throw new GroupError("cycle", `parentId "${parentId}" is in the subtree of "${groupId}"`)
  }
  assertDepthAllowed(groups, groupId, parentId)
  return setChildGroups(groups, parentId, [...getChildGroups(groups, parentId), group])
}

/** Moves the group to `siblingIndex`, which is clamped to the range of its siblings. */
export function reorderGroup(
  groups: readonly Group[],
  groupId: string,
  siblingIndex: number,
): Group[] {
  const group = getGroup(groups, groupId)
  const siblings = without(getChildGroups(groups, group.parentId), group)
  siblings.splice(clamp(siblingIndex, 0, siblings.length), 0, group)
  return setChildGroups(groups, group.parentId, siblings)
}

/** The subgroups take the group's position in its parent and keep their locks. */
export function deleteGroup(
  groups: readonly Group[],
  groupId: string,
  locks: readonly Pick<Lock, "id" | "groupId">[],
): GroupDeletion {
  const group = getGroup(groups, groupId)
  const siblings = getChildGroups(groups, group.parentId).flatMap((sibling) =>
    sibling === group ? getChildGroups(groups, groupId) : [sibling],
  )
  return {
    groups: setChildGroups(without(groups, group), group.parentId, siblings),
    ungroupedLockIds: locks.filter((lock) => lock.groupId === groupId).map(({ id }) => id),
  }
}

function assertDepthAllowed(
  groups: readonly Group[],
  groupId: string | null,
  parentId: string | null,
): void {
  const parentDepth = getGroupDepth(groups, parentId)
  if (parentDepth > getMaxParentDepth(groups, groupId)) {
    throw new GroupError(
      "too_deep",
      `A parent at depth ${parentDepth} would make the tree exceed ${MAX_GROUP_DEPTH} levels`,
    )
  }
}

/** Gives each of `children` the parent `parentId` and its index as `sortOrder`. */
function setChildGroups(
  groups: readonly Group[],
  parentId: string | null,
  children: Group[],
): Group[] {
  const childrenById = keyBy(
    children.map((child, sortOrder) => ({ ...child, parentId, sortOrder })),
    "id",
  )
  return groups.map((group) => childrenById[group.id] ?? group)
}
