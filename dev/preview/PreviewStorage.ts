import { clear, createStore, entries, promisifyRequest, type UseStore } from "idb-keyval"
import mapKeys from "lodash/mapKeys"
import pickBy from "lodash/pickBy"

/** One scenario's IndexedDB database. Its keys have the form `namespace/key`. */
export class PreviewStorage {
  private isCleared = false

  private constructor(
    private readonly store: UseStore,
    private readonly initialEntries: Record<string, string>,
  ) {}

  static async open(scenarioName: string): Promise<PreviewStorage> {
    const store = createStore(`preview-${scenarioName}`, "entries")
    return new PreviewStorage(store, Object.fromEntries(await entries<string, string>(store)))
  }

  /** Returns the entries that `namespace` had when the database was opened, in key order. */
  getEntries(namespace: string): Record<string, string> {
    const prefix = `${namespace}/`
    const matches = pickBy(this.initialEntries, (_, key) => key.startsWith(prefix))
    return mapKeys(matches, (_, key) => key.slice(prefix.length))
  }

  /** Writes `changes` in one transaction. A null value removes its key. */
  async writeEntries(namespace: string, changes: Record<string, string | null>): Promise<void> {
    if (this.isCleared) return
    await this.store("readwrite", (objectStore) => {
      for (const [key, value] of Object.entries(changes)) {
        if (value === null) objectStore.delete(`${namespace}/${key}`)
        else objectStore.put(value, `${namespace}/${key}`)
      }
      // A reload aborts a transaction that is still waiting for its automatic commit.
      objectStore.transaction.commit()
      return promisifyRequest(objectStore.transaction)
    })
  }

  /** Later writes are discarded, so that the running app cannot refill the database. */
  clear(): Promise<void> {
    this.isCleared = true
    return clear(this.store)
  }
}
