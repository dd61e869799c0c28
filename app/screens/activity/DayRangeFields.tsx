import { parseISO } from "date-fns/parseISO"
import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { Row } from "app/components/base/Row"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { useAppServices } from "app/models/AppContext"
import { type DayRange, formatIsoDay, setRangeDay } from "core/activity/dateFilter"

const FIELDS = ["firstDay", "lastDay"] as const

interface DayRangeFieldsProps {
  range: DayRange
  todayAt: number
  onChange: (range: DayRange) => void
}

export function DayRangeFields({ range, todayAt, onChange }: DayRangeFieldsProps): ReactElement {
  const { DatePicker } = useAppServices()
  return (
    <Card isPadded>
      {FIELDS.map((field) => {
        const label = translate(`activity.dateFilter.${field}`)
        return (
          <Row key={field} canWrap justify="space-between">
            <Text>{label}</Text>
            <DatePicker
              accessibilityLabel={label}
              value={parseISO(range[field])}
              maximumDate={new Date(todayAt)}
              onChange={(date) => onChange(setRangeDay(range, field, formatIsoDay(date)))}
            />
          </Row>
        )
      })}
    </Card>
  )
}
