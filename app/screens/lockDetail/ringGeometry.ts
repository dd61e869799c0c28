/** The coordinate system that the ring, its arcs and the padlock share. */
export const RING_SIZE = 208
export const VIEW_BOX = `0 0 ${RING_SIZE} ${RING_SIZE}`
export const CENTER = RING_SIZE / 2
export const RING_WIDTH = 8
export const RING_RADIUS = CENTER - RING_WIDTH / 2
export const DISC_RADIUS = 86
