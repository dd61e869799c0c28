// Builds each platform's release bundle into build/ and checks its contents and size.
// Arguments are passed to `react-native bundle`, for example `--max-workers 2`.
import { execFileSync } from "node:child_process"
import { mkdirSync, readFileSync, statSync } from "node:fs"
import path from "node:path"

import { z } from "zod"

const MAX_BYTECODE_BYTE_COUNT = 6_500_000
const DEVELOPMENT_DIRECTORIES = ["dev", "test"]
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
}

const sourceMapSchema = z.object({ sources: z.array(z.string()) })

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  const options = [
    ["--platform", platform],
    ["--entry-file", "index.js"],
    ["--dev", "false"],
    // As in the native builds, which leave optimization to hermesc.
    ["--minify", "false"],
    ["--bundle-output", bundlePath],
    ["--sourcemap-output", sourceMapPath],
  ].flat()
  const command = ["node_modules/react-native/cli.js", "bundle", ...options]
  execFileSync(process.execPath, [...command, ...process.argv.slice(2)], { stdio: "inherit" })
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const hermesc = HERMESC_BY_HOST[process.platform]
  if (!hermesc) {
    throw new Error(`hermes-compiler has no binary for platform ${process.platform}`)
  }
  const packageDirectory = path.dirname(require.resolve("hermes-compiler/package.json"))
  execFileSync(
    path.join(packageDirectory, "hermesc", hermesc),
    ["-emit-binary", "-O", "-w", "-output-source-map", "-out", bytecodePath, bundlePath],
    { stdio: "inherit" },
  )
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, "utf8")))
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_DIRECTORIES.some((directory) =>
      path.resolve(source).startsWith(path.resolve(directory) + path.sep),
    ),
  )
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files:\n${developmentSources.join("\n")}`)
  }
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`
}

function checkBytecodeSize(bytecodePath: string): void {
  const { size } = statSync(bytecodePath)
  const summary = `${bytecodePath}: ${formatMegabytes(size)} of bytecode`
  if (size > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(`${summary} exceeds the limit of ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}`)
  }
  console.log(summary)
}

for (const platform of ["android", "ios"]) {
  const outputDirectory = path.join("build", platform)
  const bundlePath = path.join(outputDirectory, "index.bundle")
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = path.join(outputDirectory, "index.hbc")

  mkdirSync(outputDirectory, { recursive: true })
  buildBundle(platform, bundlePath, sourceMapPath)
  assertNoDevelopmentSources(sourceMapPath)
  compileBundle(bundlePath, bytecodePath)
  checkBytecodeSize(bytecodePath)
}
