import { type ReactElement, useState } from "react"

import { Button } from "app/components/base/Button"
import { Chip } from "app/components/base/Chip"
import { Row } from "app/components/base/Row"
import { TextField } from "app/components/base/TextField"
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
      <Row role="radiogroup" aria-label={translate("admin.locking.presets")} canWrap>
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
      </Row>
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
