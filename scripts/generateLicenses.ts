// Collects the licences that the app shows. It reads the source maps that `npm run bundle` writes.
import { readdirSync, readFileSync, writeFileSync } from "node:fs"

import sortBy from "lodash/sortBy"
import uniqBy from "lodash/uniqBy"
import { z } from "zod"

const OUTPUT_PATH = "assets/licenses/licenses.json"
const SOURCE_MAP_PATHS = ["build/android/index.bundle.map", "build/ios/index.bundle.map"]
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/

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

interface Package {
  name: string
  directory: string
}

function listDirectPackages(): Package[] {
  const schema = z.object({ dependencies: z.record(z.string(), z.string()) })
  const names = Object.keys(readJson("package.json", schema).dependencies)
  return names.map((name) => ({ name, directory: `node_modules/${name}` }))
}

/** Returns one entry for each of the bundle's files that belongs to a package. */
function listBundledPackages(sourceMapPath: string): Package[] {
  const { sources } = readJson(sourceMapPath, z.object({ sources: z.array(z.string()) }))
  return sources.flatMap((source) => {
    const [directory, name] = PACKAGE_DIRECTORY_PATTERN.exec(source) ?? []
    return directory && name ? { name, directory } : []
  })
}

function getPackageSource({ name, directory }: Package): LicenseSource {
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

const packages = [...listDirectPackages(), ...SOURCE_MAP_PATHS.flatMap(listBundledPackages)]
const packageSources = uniqBy(packages, "name").map(getPackageSource)
const texts = [...ASSET_SOURCES, ...sortBy(packageSources, "name")].map(
  ({ textPath, ...work }) => ({ work, paragraphs: textPath ? readParagraphs(textPath) : [] }),
)

// Most licences differ only in their copyright line, so each paragraph is stored once.
const paragraphs = [...new Set(texts.flatMap((text) => text.paragraphs))]
const works = texts.map((text) => ({
  ...text.work,
  paragraphIndexes: text.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
}))
writeFileSync(OUTPUT_PATH, JSON.stringify({ works, paragraphs }))
