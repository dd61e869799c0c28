import { createHash } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"

import manifest from "assets/firmware/manifest.json"

import { resolvePath } from "./projectFiles"

test("the manifest lists exactly the images in assets/firmware", () => {
  const fileNames = readdirSync(resolvePath("assets/firmware")).filter((name) =>
    name.endsWith(".bin"),
  )

  expect(manifest.map((image) => image.fileName).sort()).toEqual(fileNames.sort())
})

test.each(manifest)("$fileName has the listed size and hash", ({ fileName, byteCount, sha256 }) => {
  const bytes = readFileSync(resolvePath("assets/firmware", fileName))

  expect(bytes).toHaveLength(byteCount)
  expect(createHash("sha256").update(bytes).digest("hex")).toBe(sha256)
})
