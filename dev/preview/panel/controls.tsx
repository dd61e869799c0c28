import type { ReactElement } from "react"

interface SwitchProps {
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  )
}

interface SelectProps<Value> {
  label: string
  value: Value
  options: { value: NoInfer<Value>; label: string }[]
  onChange: (value: NoInfer<Value>) => void
}

export function Select<Value>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label className="control">
      {label}
      <select
        aria-label={label}
        value={options.findIndex((option) => option.value === value)}
        onChange={({ target }) => {
          const option = options[target.selectedIndex]
          if (option) onChange(option.value)
        }}
      >
        {options.map((option, index) => (
          <option key={option.label} value={index}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  )
}
