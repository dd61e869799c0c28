import type { PacketDirection } from "dev/simulator/radio/radioTypes"
import type { TestSite } from "test/TestSite"

/** Counts the packets that arrive in `direction` while `task` runs. */
export async function countPackets(
  site: TestSite,
  direction: PacketDirection,
  task: () => Promise<unknown>,
): Promise<number> {
  let packetCount = 0
  const unsubscribe = site.radio.subscribeToPackets((event) => {
    packetCount += Number(event.direction === direction)
  })
  await task()
  unsubscribe()
  return packetCount
}
