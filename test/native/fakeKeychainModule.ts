import { NativeModules } from "react-native"

interface Options {
  service: string
  accessControl?: string
  accessible?: string
  storage?: string
  authenticationPrompt?: { title: string }
}

interface Item {
  password: string
  options: Options
}

const AUTHENTICATED_CIPHER = "KeystoreAESGCM"

export function createKeychainError(code: string): Error {
  return Object.assign(new Error(code), { code })
}

/** Stands in for `RNKeychainManager`, following the library's native source for each platform. */
class FakeKeychainModule {
  platform: "android" | "ios" = "ios"
  hasPasscode = true
  /** The code with which prompts fail, or null if the user passes them. */
  promptErrorCode: string | null = null
  promptTitles: (string | undefined)[] = []
  readonly items = new Map<string, Item>()
  /** Android's Keystore keys, which exist apart from the items. */
  private readonly keys = new Map<string, "valid" | "invalidated">()
  /** Android allows access for 5 s after a prompt. */
  private isKeystoreUnlocked = false
  private shouldFailNextWrite = false

  reset(platform: "android" | "ios"): void {
    Object.assign(this, new FakeKeychainModule(), { platform })
  }

  failNextWrite(): void {
    this.shouldFailNextWrite = true
  }

  /** Simulates a later launch. */
  resetPrompts(): void {
    this.promptErrorCode = null
    this.promptTitles = []
    this.isKeystoreUnlocked = false
  }

  /** Simulates removing the screen lock and setting it again. */
  invalidateKeys(): void {
    for (const service of this.keys.keys()) {
      this.keys.set(service, "invalidated")
    }
  }

  isPasscodeAuthAvailable(): Promise<boolean> {
    return Promise.resolve(this.hasPasscode)
  }

  async setGenericPasswordForOptions(
    options: Options,
    _: string,
    password: string,
  ): Promise<object> {
    if (this.platform === "ios") {
      this.items.delete(options.service)
    } else {
      await this.authorize(options, options)
    }
    if (this.shouldFailNextWrite) {
      this.shouldFailNextWrite = false
      throw createKeychainError("E_STORAGE_ACCESS_ERROR")
    }
    this.items.set(options.service, { password, options })
    return { service: options.service }
  }

  async getGenericPasswordForOptions(options: Options): Promise<object | false> {
    const item = this.items.get(options.service)
    if (!item) {
      return false
    }
    await this.authorize(item.options, options)
    const storage = this.platform === "ios" ? "keychain" : item.options.storage
    return { password: item.password, storage }
  }

  hasGenericPasswordForOptions({ service }: Options): Promise<boolean> {
    return Promise.resolve(this.items.has(service))
  }

  resetGenericPasswordForOptions({ service }: Options): Promise<boolean> {
    if (this.items.delete(service)) {
      this.keys.delete(service)
    }
    return Promise.resolve(true)
  }

  async getAllGenericPasswordServices(options?: { skipUIAuth?: boolean }): Promise<string[]> {
    if (this.platform === "ios" && !options?.skipUIAuth) {
      await Promise.all(
        [...this.items.values()].map((item) => this.authorize(item.options, item.options)),
      )
    }
    return [...this.items.keys()]
  }

  private async authorize(itemOptions: Options, callOptions: Options): Promise<void> {
    const { service, accessControl, storage } = itemOptions
    if (this.platform === "ios") {
      if (accessControl) {
        await this.showPrompt(callOptions)
      }
    } else if (storage === AUTHENTICATED_CIPHER) {
      if (this.keys.get(service) === "invalidated") {
        throw createKeychainError("E_AUTH_INVALIDATED")
      }
      this.keys.set(service, "valid")
      if (!this.isKeystoreUnlocked) {
        await this.showPrompt(callOptions)
        this.isKeystoreUnlocked = true
      }
    }
  }

  private showPrompt({ authenticationPrompt }: Options): Promise<void> {
    this.promptTitles.push(authenticationPrompt?.title)
    return this.promptErrorCode
      ? Promise.reject(createKeychainError(this.promptErrorCode))
      : Promise.resolve()
  }
}

export const fakeKeychainModule = new FakeKeychainModule()

/** For `jest.mock`: the library reads its native module when it loads. */
export function loadLibrary(): unknown {
  NativeModules.RNKeychainManager = fakeKeychainModule
  return jest.requireActual("react-native-keychain")
}
