import { usePreventRemove } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Button } from "app/components/base/Button"
import { Card } from "app/components/base/Card"
import { EmptyState } from "app/components/base/EmptyState"
import { Icon } from "app/components/base/Icon"
import { ProgressBar } from "app/components/base/ProgressBar"
import { Row } from "app/components/base/Row"
import { Sheet } from "app/components/base/Sheet"
import { Spinner } from "app/components/base/Spinner"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { FirmwareIllustration } from "app/components/illustrations/FirmwareIllustration"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { translate } from "app/i18n/translate"
import { type FirmwareUpdate, RUNNING_PHASES } from "app/models/firmware/FirmwareUpdate"

/** Shown only while `update` runs, and keeps the user on the screen for that long. */
export const UpdateProgress = observer(function UpdateProgress({
  update,
}: {
  update: FirmwareUpdate
}): ReactElement {
  const [isLeaveNoticeOpen, setIsLeaveNoticeOpen] = useState(false)
  usePreventRemove(true, () => setIsLeaveNoticeOpen(true))
  const activeIndex = RUNNING_PHASES.findIndex((phase) => phase === update.phase)
  return (
    <PushedScreen title={translate("firmware.title")} subtitle={update.lock.record.name}>
      <EmptyState
        illustration={<FirmwareIllustration />}
        title={translate("firmware.progress.title", { version: update.image.version })}
        message={translate("firmware.progress.message")}
      >
        <Card isPadded>
          <Row gap="md">
            <Stack isFlexible>
              <ProgressBar
                label={translate("firmware.progress.label")}
                progress={update.progress}
              />
            </Stack>
            <Text preset="labelStrong" isTabular>
              {translate("status.percent", { percent: Math.floor(update.progress * 100) })}
            </Text>
          </Row>
          {RUNNING_PHASES.map((phase, index) => (
            <Step
              key={phase}
              label={translate(`firmware.progress.${phase}`)}
              isActive={index === activeIndex}
              isDone={index < activeIndex}
            />
          ))}
        </Card>
      </EmptyState>
      <Sheet
        isOpen={isLeaveNoticeOpen}
        onClose={() => setIsLeaveNoticeOpen(false)}
        title={translate("firmware.leave.title")}
        message={translate("firmware.leave.message")}
      >
        <Button
          label={translate("firmware.leave.stay")}
          onPress={() => setIsLeaveNoticeOpen(false)}
        />
      </Sheet>
    </PushedScreen>
  )
})

interface StepProps {
  label: string
  isActive: boolean
  isDone: boolean
}

function Step({ label, isActive, isDone }: StepProps): ReactElement {
  useAnnouncement(isActive ? label : null)
  return (
    <Row gap="md">
      {isActive ? (
        <Spinner />
      ) : (
        <Icon
          name={isDone ? "check-circle-fill" : "circle"}
          size={20}
          color={isDone ? "primary" : "controlBorder"}
        />
      )}
      <Text
        preset={isActive ? "bodyStrong" : "body"}
        color={isActive || isDone ? "text" : "textSecondary"}
      >
        {label}
      </Text>
    </Row>
  )
}
