import { subDays } from "date-fns/subDays"
import { type ReactElement, useState } from "react"

import { Button } from "app/components/base/Button"
import { Card } from "app/components/base/Card"
import { OptionRow } from "app/components/base/OptionRow"
import { translate } from "app/i18n/translate"
import {
  DATE_PRESETS,
  type DateFilter,
  type DayRange,
  formatIsoDay,
} from "core/activity/dateFilter"

import { DayRangeFields } from "./DayRangeFields"

const INITIAL_RANGE_DAY_COUNT = 7

interface DateFilterFormProps {
  filter: DateFilter
  todayAt: number
  onApply: (filter: DateFilter) => void
}

/** A preset applies at once. A custom range applies with its button. */
export function DateFilterForm({ filter, todayAt, onApply }: DateFilterFormProps): ReactElement {
  const [range, setRange] = useState<DayRange | null>(typeof filter === "string" ? null : filter)
  const initialRange = {
    firstDay: formatIsoDay(subDays(todayAt, INITIAL_RANGE_DAY_COUNT - 1)),
    lastDay: formatIsoDay(todayAt),
  }
  return (
    <>
      <Card>
        {DATE_PRESETS.map((preset) => (
          <OptionRow
            key={preset}
            title={translate(`activity.dateFilter.preset.${preset}`)}
            isSelected={!range && filter === preset}
            onPress={() => onApply(preset)}
          />
        ))}
        <OptionRow
          title={translate("activity.dateFilter.custom")}
          isSelected={range !== null}
          onPress={() => setRange(range ?? initialRange)}
        />
      </Card>
      {range && (
        <>
          <DayRangeFields range={range} todayAt={todayAt} onChange={setRange} />
          <Button label={translate("activity.dateFilter.apply")} onPress={() => onApply(range)} />
        </>
      )}
    </>
  )
}
