import fc from "fast-check"
import { z } from "zod"

import { lockSchema } from "core/locks/lock"
import { FakeKeyValueStorage } from "dev/fakes/FakeKeyValueStorage"

import { Database } from "./Database"
import { encodeStoredValue } from "./storedValue"

const schema = z.object({ name: z.string() })

function createDatabase(entries = {}) {
  const storage = new FakeKeyValueStorage(entries)
  return { storage, database: new Database(storage) }
}

test("a value is stored with its format version", async () => {
  const { storage, database } = createDatabase()

  await database.write({ key: { name: "Van" } })

  expect(storage.entries.get("key")).toBe('{"version":1,"data":{"name":"Van"}}')
})

test("an absent value is not unreadable", async () => {
  const { database } = createDatabase()

  expect([await database.read("key", schema), database.isUnreadable("key")]).toEqual([null, false])
})

test.each([
  ["truncated JSON", '{"version":1,"da'],
  ["an empty string", ""],
  ["a newer format version", '{"version":2,"data":{"name":"Van"}}'],
  ["a value of another shape", '{"version":1,"data":{"name":7}}'],
])("%s is never overwritten", async (_description, text) => {
  const { storage, database } = createDatabase({ key: text })
  await database.read("key", schema)

  await expect(database.write({ key: {} })).rejects.toMatchObject({ code: "unreadable" })
  expect(storage.entries.get("key")).toBe(text)
})

test("archiving keeps an unreadable value and frees its key", async () => {
  const { storage, database } = createDatabase({ key: "damaged" })
  await database.read("key", schema)

  await database.archiveUnreadableValues(42)
  await database.write({ key: 1 })

  expect(storage.getSnapshot()).toEqual({ "archive:42:key": "damaged", key: encodeStoredValue(1) })
})

test("a failed task does not block the next one", async () => {
  const { database } = createDatabase()
  const failure = database.runExclusive(() => Promise.reject(new Error("failed")))

  const results = await Promise.allSettled([failure, database.runExclusive(async () => "next")])

  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"])
})

test("arbitrary stored text is reported as unreadable and never throws", async () => {
  const texts = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.json(),
    fc.jsonValue().map(encodeStoredValue),
    fc.nat(100_000).map((depth) => "[".repeat(depth)),
  )
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const { database } = createDatabase({ key: text })

      expect(await database.read("key", lockSchema)).toBeNull()
      expect(database.isUnreadable("key")).toBe(true)
    }),
    { seed: 1, numRuns: 1_000 },
  )
})

test("a value that is corrupted right after its write is unreadable", async () => {
  const { storage, database } = createDatabase()
  await database.write({ key: { name: "Van" } })

  storage.entries.set("key", "{")

  expect([await database.read("key", schema), database.isUnreadable("key")]).toEqual([null, true])
})
