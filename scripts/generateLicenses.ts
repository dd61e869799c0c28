/** Collects the licences that the app shows. Run it after changing the runtime dependencies. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs"

import { z } from "zod"

const OUTPUT_PATH = "assets/licenses/licenses.json"

interface LicenseSource {
  name: string
  license: string
  /** Undefined for a package that is published without a licence file. */
  textPath: string | undefined
}

const ASSET_SOURCES: LicenseSource[] = [
  { name: "Inter", license: "OFL-1.1", textPath: "assets/licenses/Inter-OFL.txt" },
  { name: "Phosphor Icons", license: "MIT", textPath: "assets/licenses/Phosphor-MIT.txt" },
]

function readJson<Data>(path: string, schema: z.ZodType<Data>): Data {
  return schema.parse(JSON.parse(readFileSync(path, "utf8")))
}

function getPackageSource(name: string): LicenseSource {
  const directory = `node_modules/${name}`
  const { license } = readJson(`${directory}/package.json`, z.object({ license: z.string() }))
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry))
  return { name, license, textPath: fileName && `${directory}/${fileName}` }
}

/** Unwraps each paragraph, so that it reflows on a phone and equal paragraphs compare equal. */
function readParagraphs(textPath: string): string[] {
  return readFileSync(textPath, "utf8")
    .replace(/^\s*[-=]{3,}\s*$/gm, "")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "")
}

const manifestSchema = z.object({ dependencies: z.record(z.string(), z.string()) })
const packageNames = Object.keys(readJson("package.json", manifestSchema).dependencies)
const texts = [...ASSET_SOURCES, ...packageNames.map(getPackageSource)].map(
  ({ textPath, ...work }) => ({ work, paragraphs: textPath ? readParagraphs(textPath) : [] }),
)

// Most licences differ only in their copyright line, so each paragraph is stored once.
const paragraphs = [...new Set(texts.flatMap((text) => text.paragraphs))]
const works = texts.map((text) => ({
  ...text.work,
  paragraphIndexes: text.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
}))
writeFileSync(OUTPUT_PATH, JSON.stringify({ works, paragraphs }))
