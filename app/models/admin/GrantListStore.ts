import orderBy from "lodash/orderBy"
import reject from "lodash/reject"
import { makeObservable, observableRef, runInAction } from "mobx"

import type { LockModel } from "app/models/locks/LockModel"
import type { Grant } from "core/transport/lockTypes"

import type { AdminChangeOutcome, AdminStore } from "./AdminStore"

/** The phones and shares that one lock lists. It lives as long as the screen that shows them. */
export class GrantListStore {
  /** Null until the lock has answered. */
  grants: Grant[] | null = null
  /** A grant whose revocation was not answered. Only the next `load` shows whether it ended. */
  unconfirmedGrant: Grant | null = null

  constructor(
    private readonly admin: AdminStore,
    private readonly lock: LockModel,
  ) {
    makeObservable(this, { grants: observableRef, unconfirmedGrant: observableRef })
  }

  /** This phone first, then the most recently used. */
  get phones(): Grant[] {
    return this.getSortedGrants().filter((grant) => grant.accessType !== "share")
  }

  get shares(): Grant[] {
    return this.getSortedGrants().filter((grant) => grant.accessType === "share")
  }

  findIssuer(share: Grant): Grant | undefined {
    return this.grants?.find((grant) => grant.grantId === share.issuerGrantId)
  }

  getIssuedShareCount(issuer: Grant): number {
    return this.shares.filter((share) => share.issuerGrantId === issuer.grantId).length
  }

  async load(): Promise<void> {
    const grants = await this.admin.listGrants(this.lock)
    runInAction(() => {
      this.grants = grants
      this.unconfirmedGrant = null
    })
  }

  /** Removes `grant` and the shares that it issued, but only once the lock has confirmed. */
  async revoke(grant: Grant): Promise<AdminChangeOutcome> {
    const outcome = await this.admin.revokeGrant(this.lock, grant, this.findIssuer(grant))
    runInAction(() => {
      if (outcome === "unconfirmed") {
        this.unconfirmedGrant = grant
        return
      }
      this.grants = reject(this.grants, ({ grantId, issuerGrantId }) =>
        [grantId, issuerGrantId].includes(grant.grantId),
      )
      if (this.unconfirmedGrant === grant) {
        this.unconfirmedGrant = null
      }
    })
    return outcome
  }

  private getSortedGrants(): Grant[] {
    return orderBy(
      this.grants,
      [(grant) => grant.isCaller, (grant) => grant.lastUsedAt ?? 0],
      ["desc", "desc"],
    )
  }
}
