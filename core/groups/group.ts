import { z } from "zod"

export const MAX_GROUP_COUNT = 200
export const MAX_GROUP_DEPTH = 3
export const MAX_GROUP_NAME_LENGTH = 30

export const groupSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  parentId: z.string().nullable(),
  sortOrder: z.int(),
})

export type Group = z.infer<typeof groupSchema>
