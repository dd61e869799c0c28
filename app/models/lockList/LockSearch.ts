import xor from "lodash/xor"
import { action, computed, makeObservable, observable, observableRef } from "mobx"

import type { AppStores } from "app/models/AppStores"
import type { LockModel } from "app/models/locks/LockModel"
import { type LockFilter, matchesFilters } from "core/locks/lockFilters"
import { createSearchPredicate } from "core/locks/lockSearch"

/** The list's query and filter chips, and the locks that they select. */
export class LockSearch {
  query = ""
  filters: readonly LockFilter[] = []
  private pinnedLocks: readonly LockModel[] = []

  constructor(
    private readonly stores: Pick<AppStores, "locks" | "groups">,
    private readonly onCriteriaChange: () => void,
  ) {
    makeObservable<this, "pinnedLocks" | "queryMatches">(this, {
      query: observable,
      filters: observableRef,
      pinnedLocks: observableRef,
      isActive: computed,
      queryMatches: computed,
      matchingLocks: computed,
      setCriteria: action,
      pinLock: action,
    })
  }

  get isActive(): boolean {
    return this.query.trim() !== "" || this.filters.length > 0
  }

  get matchingLocks(): ReadonlySet<LockModel> {
    const matches = this.queryMatches.filter((lock) => matchesFilters(lock, this.filters))
    const pinnedLocks = this.pinnedLocks.filter((lock) => this.queryMatches.includes(lock))
    return new Set([...matches, ...pinnedLocks])
  }

  /** Separate from `matchingLocks`, so that a status change does not repeat the text search. */
  private get queryMatches(): LockModel[] {
    const { locks, groups } = this.stores
    if (this.query.trim() === "") {
      return locks.all
    }
    const matchesQuery = createSearchPredicate(this.query)
    return locks.all.filter(({ record: { name, serial, groupId } }) => {
      const groupNames = groups.getPath(groupId).map((group) => group.name)
      return matchesQuery({ name, serial, groupNames })
    })
  }

  setCriteria(query: string, filters: readonly LockFilter[]): void {
    this.query = query
    this.filters = filters
    this.pinnedLocks = []
    this.onCriteriaChange()
  }

  setQuery(query: string): void {
    this.setCriteria(query, this.filters)
  }

  toggleFilter(filter: LockFilter): void {
    this.setCriteria(this.query, xor(this.filters, [filter]))
  }

  clearCriteria(): void {
    this.setCriteria("", [])
  }

  /** Exempts `lock` from the filters until the criteria change. */
  pinLock(lock: LockModel): void {
    this.pinnedLocks = [...this.pinnedLocks, lock]
  }
}
