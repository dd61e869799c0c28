import range from "lodash/range"

import { systemClock } from "core/utils/Clock"
import type { PeripheralLink } from "dev/simulator/radio/Peripheral"

import { SimulatedRadio } from "./SimulatedRadio"

/** A peripheral that sends every packet back. */
function createEchoLock(serial: string) {
  const receivedPackets: number[] = []
  const links: PeripheralLink[] = []
  const acceptConnection = (link: PeripheralLink) => {
    links.push(link)
    return {
      onSubscribe: () => undefined,
      onDisconnect: () => undefined,
      onPacket: (packet: Uint8Array) => {
        receivedPackets.push(...packet)
        link.notify(packet)
      },
    }
  }
  return { serial, isRunning: true, receivedPackets, links, acceptConnection }
}

function createRadio(lockCount = 1) {
  const radio = new SimulatedRadio(systemClock)
  const locks = range(lockCount).map((index) => createEchoLock(String(index)))
  locks.forEach((lock) => radio.addLock(lock))
  return { radio, lock: locks[0]!, client: radio.createClient() }
}

function startConnecting(client: ReturnType<SimulatedRadio["createClient"]>, serial: string) {
  const attempt = { outcome: "pending" }
  client.connect(client.getBleId(serial), 10_000, jest.fn()).then(
    () => (attempt.outcome = "connected"),
    (error: Error) => (attempt.outcome = error.message),
  )
  return attempt
}

async function createConnectedRadio() {
  const { radio, lock, client } = createRadio()
  const onDisconnect = jest.fn()
  const connecting = client.connect(client.getBleId("0"), 10_000, onDisconnect)
  await jest.advanceTimersByTimeAsync(1_000)
  const connection = await connecting
  const responses: number[] = []
  connection.subscribe((packet) => responses.push(...packet))
  const writePackets = (packetCount: number) =>
    Promise.all(range(packetCount).map((index) => connection.write(Uint8Array.of(index))))
  return { radio, lock, client, connection, responses, onDisconnect, writePackets }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

describe("scanning", () => {
  test("each lock advertises its name and RSSI every 250 ms", async () => {
    const { radio, client } = createRadio()
    const onAdvertisement = jest.fn()
    radio.setRssi("0", -80)
    client.startScan(onAdvertisement, jest.fn())
    await jest.advanceTimersByTimeAsync(1_000)
    const expectedCall = [{ bleId: client.getBleId("0"), localName: "DLC-0", rssi: -80 }]
    expect(onAdvertisement.mock.calls).toEqual(Array(4).fill(expectedCall))
  })

  test("200 locks share one timer, which stops with the scan", async () => {
    const { client } = createRadio(200)
    const onAdvertisement = jest.fn()
    const stopScan = client.startScan(onAdvertisement, jest.fn())
    await jest.advanceTimersByTimeAsync(250)
    expect(onAdvertisement).toHaveBeenCalledTimes(200)
    expect(jest.getTimerCount()).toBe(1)
    stopScan()
    expect(jest.getTimerCount()).toBe(0)
  })

  test("a lock out of range does not advertise", async () => {
    const { radio, client } = createRadio()
    const onAdvertisement = jest.fn()
    radio.setInRange("0", false)
    client.startScan(onAdvertisement, jest.fn())
    await jest.advanceTimersByTimeAsync(1_000)
    expect(onAdvertisement).not.toHaveBeenCalled()
  })

  test.each([
    [29_000, 1],
    [30_000, 0],
  ])("the sixth scan start after %i ms reports %i errors", async (elapsedMs, errorCount) => {
    const { client } = createRadio()
    const onError = jest.fn()
    range(5).forEach(() => client.startScan(jest.fn(), onError)())
    await jest.advanceTimersByTimeAsync(elapsedMs)
    client.startScan(jest.fn(), onError)
    await jest.advanceTimersByTimeAsync(1)
    expect(onError).toHaveBeenCalledTimes(errorCount)
  })

  test("two phones know a lock under different ids", () => {
    const { radio, client } = createRadio()
    expect(radio.createClient().getBleId("0")).not.toBe(client.getBleId("0"))
  })
})

describe("connecting", () => {
  test("attempts run one at a time and take 1 s each", async () => {
    const { client } = createRadio(2)
    const attempts = [startConnecting(client, "0"), startConnecting(client, "1")]
    await jest.advanceTimersByTimeAsync(1_999)
    expect(attempts.map(({ outcome }) => outcome)).toEqual(["connected", "pending"])
    await jest.advanceTimersByTimeAsync(1)
    expect(client.connectionCount).toBe(2)
  })

  test("an absent lock makes the attempt behind it time out", async () => {
    const { radio, client } = createRadio(2)
    radio.setInRange("0", false)
    startConnecting(client, "0")
    const attempt = startConnecting(client, "1")
    await jest.advanceTimersByTimeAsync(10_000)
    expect(attempt.outcome).toMatch("timed out after 10000 ms")
    expect(jest.getTimerCount()).toBe(0)
  })

  test("cancelling the attempt on an absent lock frees the queue", async () => {
    const { radio, client } = createRadio(2)
    radio.setInRange("0", false)
    const attempts = [startConnecting(client, "0"), startConnecting(client, "1")]
    client.disconnect(client.getBleId("0"))
    await jest.advanceTimersByTimeAsync(1_000)
    expect(attempts[0]!.outcome).toMatch("was cancelled")
    expect(attempts[1]!.outcome).toBe("connected")
  })

  test("a phone's eighth connection fails", async () => {
    const { client } = createRadio(8)
    const attempts = range(8).map((index) => startConnecting(client, String(index)))
    await jest.advanceTimersByTimeAsync(8_000)
    expect(attempts[7]!.outcome).toMatch("7 connections are open")
  })

  test("a fifth phone connects only once the lock has a free slot", async () => {
    const { radio, client } = createRadio()
    const clients = [client, ...range(4).map(() => radio.createClient())]
    const attempts = clients.map((phoneClient) => startConnecting(phoneClient, "0"))
    await jest.advanceTimersByTimeAsync(5_000)
    expect(attempts[4]!.outcome).toBe("pending")
    client.disconnect(client.getBleId("0"))
    await jest.advanceTimersByTimeAsync(1_250)
    expect(attempts[4]!.outcome).toBe("connected")
  })
})

describe("packets", () => {
  test("4 packets cross per interval, and replies leave at the next one", async () => {
    const { lock, responses, writePackets } = await createConnectedRadio()
    await writePackets(6)
    await jest.advanceTimersByTimeAsync(30)
    expect([lock.receivedPackets.length, responses.length]).toEqual([4, 0])
    await jest.advanceTimersByTimeAsync(30)
    expect([lock.receivedPackets.length, responses.length]).toEqual([6, 4])
  })

  test("an idle connection runs no timer", async () => {
    const { writePackets } = await createConnectedRadio()
    await writePackets(1)
    await jest.advanceTimersByTimeAsync(60)
    expect(jest.getTimerCount()).toBe(0)
  })

  test("a packet larger than the MTU allows is refused", async () => {
    const { connection } = await createConnectedRadio()
    await expect(connection.write(new Uint8Array(183))).rejects.toThrow("exceeds MTU 185")
  })

  test("a response delay holds the lock's packets", async () => {
    const { radio, responses, writePackets } = await createConnectedRadio()
    radio.setResponseDelay("0", 600)
    await writePackets(1)
    await jest.advanceTimersByTimeAsync(629)
    expect(responses).toEqual([])
    await jest.advanceTimersByTimeAsync(1)
    expect(responses).toEqual([0])
  })

  test("an interceptor replaces packets", async () => {
    const { radio, responses, writePackets } = await createConnectedRadio()
    radio.setInterceptor("0", ({ direction, packet }) =>
      direction === "to_phone" ? [Uint8Array.of(8), Uint8Array.of(9)] : [packet],
    )
    await writePackets(1)
    await jest.advanceTimersByTimeAsync(60)
    expect(responses).toEqual([8, 9])
  })

  test("an observer sees an injected packet and the reply to it", async () => {
    const { radio } = await createConnectedRadio()
    const directions: string[] = []
    radio.subscribeToPackets(({ direction }) => directions.push(direction))
    radio.injectPacket("0", "to_lock", Uint8Array.of(7))
    await jest.advanceTimersByTimeAsync(60)
    expect(directions).toEqual(["to_lock", "to_phone"])
  })
})

describe("disconnection", () => {
  test.each([0, 2])("a scheduled drop lets %i packets arrive", async (packetCount) => {
    const { radio, lock, onDisconnect, writePackets } = await createConnectedRadio()
    radio.dropAfterPackets("0", "to_lock", packetCount)
    await writePackets(4)
    await jest.advanceTimersByTimeAsync(60)
    expect(lock.receivedPackets).toHaveLength(packetCount)
    expect(onDisconnect).toHaveBeenCalledTimes(1)
  })

  test("leaving range drops the connection", async () => {
    const { radio, onDisconnect } = await createConnectedRadio()
    radio.setInRange("0", false)
    expect(onDisconnect).toHaveBeenCalledTimes(1)
  })

  test("the phone's own disconnection is not reported to it", async () => {
    const { client, onDisconnect } = await createConnectedRadio()
    client.disconnect(client.getBleId("0"))
    expect(client.connectionCount).toBe(0)
    expect(onDisconnect).not.toHaveBeenCalled()
  })

  test("a lock that closes the connection delivers its last packet first", async () => {
    const { lock, responses, onDisconnect } = await createConnectedRadio()
    lock.links[0]!.notify(Uint8Array.of(5))
    lock.links[0]!.close()
    await jest.advanceTimersByTimeAsync(60)
    expect(responses).toEqual([5])
    expect(onDisconnect).toHaveBeenCalledTimes(1)
  })

  test("turning Bluetooth off ends the scan and the connections", async () => {
    const { client, onDisconnect } = await createConnectedRadio()
    const onError = jest.fn()
    client.startScan(jest.fn(), onError)
    client.setBluetoothState("off")
    expect(onError).toHaveBeenCalledTimes(1)
    expect(onDisconnect).toHaveBeenCalledTimes(1)
    expect(jest.getTimerCount()).toBe(0)
  })
})
