import { type ReactElement, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { Chip } from "app/components/base/Chip"
import { ChipRow } from "app/components/base/ChipRow"
import type { IconName } from "app/components/base/icons"
import { ListRow } from "app/components/base/ListRow"
import { Sheet } from "app/components/base/Sheet"
import { TextField } from "app/components/base/TextField"
import { formatSeconds } from "app/i18n/formatDuration"
import { translate } from "app/i18n/translate"
import type { AdminChangeOutcome } from "app/models/admin/AdminStore"
import { parseSeconds, type SecondsRange } from "app/models/admin/parseSeconds"

import { useSettingChange } from "./useSettingChange"

interface SecondsSetting {
  seconds: number
  range: SecondsRange
  /** Those outside `range` are not offered. */
  presets: number[]
  onSave: (seconds: number) => Promise<AdminChangeOutcome>
}

interface SecondsRowProps extends SecondsSetting {
  icon: IconName
  title: string
  message: string
  isDisabled: boolean
}

/** A duration that the lock stores, and the sheet that changes it. */
export function SecondsRow({
  icon,
  title,
  message,
  isDisabled,
  onSave,
  ...setting
}: SecondsRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const change = useSettingChange(() => setIsOpen(false))
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatSeconds(setting.seconds)}
        isDisabled={isDisabled}
        onPress={() => {
          change.clearProblem()
          setIsOpen(true)
        }}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        isDismissible={!change.isPending}
        title={title}
        message={message}
      >
        {change.problem !== null && <Banner message={change.problem} />}
        <SecondsForm
          {...setting}
          isPending={change.isPending}
          onSubmit={(seconds) => change.save(() => onSave(seconds))}
        />
      </Sheet>
    </>
  )
}

interface SecondsFormProps extends Omit<SecondsSetting, "onSave"> {
  isPending: boolean
  onSubmit: (seconds: number) => void
}

function SecondsForm({
  seconds,
  range,
  presets,
  isPending,
  onSubmit,
}: SecondsFormProps): ReactElement {
  const [text, setText] = useState(String(seconds))
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const typedSeconds = parseSeconds(text, range)
  const isInvalid = wasSubmitted && typedSeconds === null

  function submitSeconds(): void {
    setWasSubmitted(true)
    if (typedSeconds !== null) onSubmit(typedSeconds)
  }

  return (
    <>
      <ChipRow>
        {presets
          .filter((preset) => preset >= range.min && preset <= range.max)
          .map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={formatSeconds(preset)}
              isSelected={preset === typedSeconds}
              onPress={() => setText(String(preset))}
            />
          ))}
      </ChipRow>
      <TextField
        label={translate("admin.locking.secondsLabel")}
        value={text}
        hint={translate("admin.locking.secondsHint", { ...range })}
        error={isInvalid ? translate("admin.locking.secondsError", { ...range }) : null}
        inputMode="numeric"
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitSeconds}
      />
      <Button label={translate("common.save")} isLoading={isPending} onPress={submitSeconds} />
    </>
  )
}
