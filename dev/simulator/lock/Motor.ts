import pull from "lodash/pull"

export const MOTOR_RUN_DURATION_MS = 300

export interface MotorJob {
  /** Called when the job reaches the head of the queue. Returning false skips the job. */
  onStart(): boolean
  onFinish(): void
}

/** Runs jobs one at a time, in arrival order. */
export class Motor {
  runCount = 0
  private waitingJobs: MotorJob[] = []
  private runTimer: ReturnType<typeof setTimeout> | undefined

  addJob(job: MotorJob): void {
    this.waitingJobs.push(job)
    this.startNextJob()
  }

  /** Has no effect on a job that has started. */
  removeJob(job: MotorJob): void {
    pull(this.waitingJobs, job)
  }

  /** Abandons the running job and the waiting ones. */
  stop(): void {
    clearTimeout(this.runTimer)
    this.runTimer = undefined
    this.waitingJobs = []
  }

  private startNextJob(): void {
    while (this.runTimer === undefined) {
      const job = this.waitingJobs.shift()
      if (!job) return
      if (job.onStart()) {
        this.runCount += 1
        this.runTimer = setTimeout(() => this.finishJob(job), MOTOR_RUN_DURATION_MS)
      }
    }
  }

  private finishJob(job: MotorJob): void {
    this.runTimer = undefined
    job.onFinish()
    this.startNextJob()
  }
}
