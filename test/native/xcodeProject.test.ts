import { existsSync, readdirSync } from "node:fs"
import path from "node:path"

import { IOS_SOURCE_DIRECTORY, readInfoPlist, readXcodeProject, resolvePath } from "./projectFiles"

const { objects } = readXcodeProject().hash.project

/** Returns the absolute paths of the files in the target's build phase of `phaseType`. */
function getPhasePaths(phaseType: string): string[] {
  const [phase] = Object.values<{ files: { value: string }[] }>(objects[phaseType])
  return phase.files.map(({ value }) => {
    const fileReference = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]
    return resolvePath("ios", fileReference.path)
  })
}

test("the target compiles exactly the Swift files on disk", () => {
  const expectedPaths = readdirSync(resolvePath(IOS_SOURCE_DIRECTORY))
    .filter((fileName) => fileName.endsWith(".swift"))
    .map((fileName) => resolvePath(IOS_SOURCE_DIRECTORY, fileName))

  expect(getPhasePaths("PBXSourcesBuildPhase").sort()).toEqual(expectedPaths.sort())
})

test("every resource exists", () => {
  expect(getPhasePaths("PBXResourcesBuildPhase").filter((file) => !existsSync(file))).toEqual([])
})

test.each(["assets/fonts", "assets/firmware", "assets/licenses"])(
  "the target packages %s as a directory",
  (directory) => {
    expect(getPhasePaths("PBXResourcesBuildPhase")).toContain(resolvePath(directory))
  },
)

test("the target packages the launch storyboard that Info.plist names", () => {
  const fileNames = getPhasePaths("PBXResourcesBuildPhase").map((file) => path.basename(file))

  expect(fileNames).toContain(`${readInfoPlist().UILaunchStoryboardName}.storyboard`)
})

test("Info.plist registers every font", () => {
  const expectedFonts = readdirSync(resolvePath("assets/fonts")).map((name) => `fonts/${name}`)

  expect(readInfoPlist().UIAppFonts.sort()).toEqual(expectedFonts.sort())
})

test("only the Debug configuration can change the entry point", () => {
  const project = readXcodeProject()

  expect(project.getBuildProperty("ENTRY_FILE", "Debug")).toContain("JS_ENTRY_POINT")
  expect(project.getBuildProperty("ENTRY_FILE", "Release")).toBeUndefined()
})
