import { createFirmwareFiles } from "test/builders/firmwareFiles"

import { findUpdate, hasUpdateBattery, readImage } from "./firmwareRules"

const LOCK = { model: "DLC-200", firmware: "1.9.0", features: { firmwareUpdate: true } }

function createImages(model, versions) {
  return versions.map((version) => ({ model, version, fileName: "", byteCount: 0, sha256: "" }))
}

test("the update is the numerically newest version", () => {
  const images = createImages("DLC-200", ["1.9.1", "1.10.0", "1.2.0"])
  expect(findUpdate(images, LOCK)?.version).toBe("1.10.0")
})

test("the installed version and older ones are no update", () => {
  expect(findUpdate(createImages("DLC-200", ["1.9.0", "1.8.9"]), LOCK)).toBeUndefined()
})

test("an image for another model is no update", () => {
  expect(findUpdate(createImages("DLC-100", ["2.0.0"]), LOCK)).toBeUndefined()
})

test("a lock without the feature has no update", () => {
  const lock = { ...LOCK, features: { firmwareUpdate: false } }
  expect(findUpdate(createImages("DLC-200", ["2.0.0"]), lock)).toBeUndefined()
})

test.each([
  [null, false],
  [29, false],
  [30, true],
])("with battery %s, hasUpdateBattery is %s", (battery, expected) => {
  expect(hasUpdateBattery({ battery })).toBe(expected)
})

test("a file that differs from its manifest hash is refused", async () => {
  const files = createFirmwareFiles()
  const image = { ...files.images[0], sha256: "00" }
  await expect(readImage(files, image)).rejects.toThrow("does not match its manifest hash")
})
