import type { ReactElement } from "react"

interface SystemDialogProps {
  title: string
  text: string
  labels: string[]
  onAnswer: (label: string) => void
}

export function SystemDialog({ title, text, labels, onAnswer }: SystemDialogProps): ReactElement {
  return (
    <div className="system-backdrop">
      <section className="system-dialog" role="alertdialog" aria-label={title}>
        <small>Simulated system screen</small>
        <h2>{title}</h2>
        <p>{text}</p>
        {labels.map((label) => (
          <button key={label} onClick={() => onAnswer(label)}>
            {label}
          </button>
        ))}
      </section>
    </div>
  )
}
