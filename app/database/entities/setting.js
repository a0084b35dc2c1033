import * as z from 'zod'

import { timestampSchema } from '../../domain/records/fieldSchemas'
import { settingsSchema } from '../../domain/settings/settingsSchema'
import { Entity } from './Entity'

export const settingEntity = new Entity({
  name: 'setting',
  keyColumn: 'name',
  schema: z
    .object({ name: settingsSchema.keyof(), value: z.json(), updatedAt: timestampSchema })
    .refine(({ name, value }) => settingsSchema.shape[name].safeParse(value).success),
})
