import { type ReactElement, useState } from "react"

import { Button } from "app/components/base/Button"
import { TextField } from "app/components/base/TextField"
import { RadioChips } from "app/components/forms/RadioChips"
import { formatSeconds } from "app/i18n/formatDuration"
import { translate } from "app/i18n/translate"
import { parseSeconds, type SecondsRange } from "app/models/admin/parseSeconds"

export interface SecondsSetting {
  seconds: number
  range: SecondsRange
  /** Those outside `range` are not offered. */
  presets: number[]
}

interface SecondsFormProps extends SecondsSetting {
  isPending: boolean
  onSubmit: (seconds: number) => void
}

export function SecondsForm({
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
      <RadioChips
        accessibilityLabel={translate("admin.locking.presets")}
        options={presets.filter((preset) => preset >= range.min && preset <= range.max)}
        value={typedSeconds}
        formatOption={formatSeconds}
        onChange={(preset) => setText(String(preset))}
      />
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
