import { execFileSync } from "node:child_process"
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { readAndroidXml, readText, resolvePath } from "./projectFiles"

const CODEGEN_TIMEOUT_MS = 180_000

const packageJson = JSON.parse(readText("package.json"))
const nativeLibraries = Object.keys(packageJson.dependencies).filter(
  (name) => name !== "react-native" && existsSync(resolvePath("node_modules", name, "android/src")),
)

function runNode(script: string, args: string[]): string {
  return execFileSync(process.execPath, [resolvePath("node_modules", script), ...args], {
    cwd: resolvePath(),
    encoding: "utf8",
    stdio: "pipe",
  })
}

test("autolinking lists every native library on both platforms", () => {
  const { dependencies } = JSON.parse(runNode("react-native/cli.js", ["config"]))

  const linkedLibraries = Object.keys(dependencies).filter(
    (name) => dependencies[name].platforms.android && dependencies[name].platforms.ios,
  )

  expect(linkedLibraries.sort()).toEqual(nativeLibraries.sort())
})

test("the manifest declares or removes every permission that a library merges", () => {
  const appPermissions = readAndroidXml("AndroidManifest.xml").manifest["uses-permission"].map(
    ({ name }: { name: string }) => name,
  )

  const libraryPermissions = nativeLibraries
    .map((name) => resolvePath("node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => readText(manifestPath).match(/android\.permission\.\w+/g) ?? [])

  expect(libraryPermissions).not.toEqual([])
  expect(appPermissions).toEqual(expect.arrayContaining(libraryPermissions))
})

test(
  "codegen generates the interface of every library that has a specification",
  () => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), "codegen-"))
    const expectedNames = nativeLibraries.flatMap(
      (name) =>
        JSON.parse(readText("node_modules", name, "package.json")).codegenConfig?.name ?? [],
    )

    runNode("react-native/scripts/generate-codegen-artifacts.js", [
      `--path=${resolvePath()}`,
      "--targetPlatform=all",
      `--outputPath=${outputDirectory}`,
    ])
    const generatedNames = readdirSync(outputDirectory, { recursive: true, encoding: "utf8" }).map(
      (file) => path.basename(file),
    )
    rmSync(outputDirectory, { recursive: true })

    expect(expectedNames).not.toEqual([])
    expect(generatedNames).toEqual(expect.arrayContaining(expectedNames))
  },
  CODEGEN_TIMEOUT_MS,
)
