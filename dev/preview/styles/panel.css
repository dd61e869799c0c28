/* Narrower than the screens' side margin, so that it covers no control. */
.panel-toggle {
  position: absolute;
  top: 50%;
  right: 0;
  width: 12px;
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: var(--textSecondary);
  color: var(--onFill);
  opacity: 0.6;
  cursor: pointer;
}

.panel {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  padding: 16px;
  overflow-y: auto;
  background: var(--background);
  scrollbar-width: thin;
  accent-color: var(--primary);
  & header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: 12px;
  }
  & h2 {
    margin: 0;
    font: 20px/26px Inter-SemiBold;
  }
  & h3 {
    margin: 16px 4px 6px;
    color: var(--textSecondary);
    font: 12px/16px Inter-SemiBold;
  }
  & :is(b, strong) {
    color: var(--text);
    font-family: Inter-SemiBold;
    font-weight: normal;
  }
  & :is(button, select) {
    padding: 5px 8px;
    border: 1px solid var(--fieldBorder);
    border-radius: 8px;
    background: var(--card);
    color: var(--text);
    font: 12px/18px Inter-Medium;
    cursor: pointer;
  }
  & button:active {
    opacity: 0.6;
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--border);
  & a {
    flex: auto;
    padding: 5px;
    border-radius: 8px;
    color: var(--text);
    text-align: center;
    text-decoration: none;
  }
  & [aria-current="true"] {
    background: var(--card);
    font-family: Inter-SemiBold;
  }
}

.card {
  padding: 4px 12px;
  border-radius: 12px;
  background: var(--card);
}

.control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
  & [role="switch"] {
    width: 34px;
    height: 20px;
    margin: 0;
    border-radius: 10px;
    appearance: none;
    background: radial-gradient(circle, var(--card) 7.5px, transparent 8px) left / 20px no-repeat
      var(--controlBorder);
    transition: background 0.15s;
    cursor: pointer;
    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 8px 0;
}

.panel .actions button {
  flex: auto;
  padding-inline: 4px;
}

.shared-message {
  max-height: 54px;
  margin: 8px 0 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
  color: var(--textSecondary);
}

.lock > .control:last-child {
  margin-bottom: 8px;
}

.lock + .lock {
  border-top: 1px solid var(--border);
}

.panel .lock-summary {
  display: grid;
  grid-template-columns: 1fr auto 12px;
  column-gap: 8px;
  width: 100%;
  padding: 8px 0;
  border: 0;
  color: var(--textSecondary);
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;
  &::after {
    content: "›";
    grid-area: 1 / 3;
    align-self: start;
    text-align: center;
  }
  &[aria-expanded="true"]::after {
    rotate: 90deg;
  }
}

.lock-pins {
  grid-column: 1 / -1;
  font-size: 12px;
}

.lock-state.unlocked {
  color: var(--unlocked);
}

.lock-identity {
  margin: 0 0 4px;
  color: var(--textSecondary);
  font-size: 12px;
}

@media (min-width: 820px) {
  .panel {
    position: static;
    width: 380px;
    height: var(--phone-height);
    border-radius: 20px;
  }
}
