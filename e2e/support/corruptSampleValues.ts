import type { Page } from "@playwright/test"

/** Makes each stored value of the sample scenario unreadable if its key contains `keyPart`. */
export function corruptSampleValues(page: Page, keyPart: string) {
  return page.evaluate(async (part) => {
    const request = indexedDB.open("preview-sample")
    await new Promise((resolve) => (request.onsuccess = resolve))
    const transaction = request.result.transaction("entries", "readwrite")
    const cursorRequest = transaction.objectStore("entries").openCursor()
    cursorRequest.onsuccess = () => {
      const cursor = cursorRequest.result
      if (typeof cursor?.key === "string" && cursor.key.includes(part)) cursor.update("{")
      cursor?.continue()
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve))
  }, keyPart)
}
