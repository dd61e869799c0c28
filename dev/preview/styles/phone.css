:root {
  --phone-height: min(844px, 100vh - 48px);
  --phone-margin: calc((100vh - var(--phone-height)) / 2);
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  background: var(--background);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  isolation: isolate;
}

/* A phone's scroll indicators take no width. */
main * {
  scrollbar-width: none;
}

/* A phone keeps the layout of a covered screen. With `display: none`, its rows would measure 0 high
   and a virtualized list would render all of them. */
main [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Without its own layer, Chromium paints a sheet's backdrop a second time behind a toast. */
[role="dialog"] > div:first-child {
  will-change: opacity;
}

/* Focusing a field in a sheet that is still sliding in would scroll the sheet's container. */
[role="dialog"] > div {
  overflow: clip !important;
}

.date-picker {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--fieldBorder);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: 16px Inter-Regular;
}

.system-bars {
  display: none;
}

.system-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--backdrop);
}

.system-dialog {
  display: flex;
  flex-direction: column;
  width: 280px;
  padding-top: 16px;
  border-radius: 18px;
  background: var(--card);
  text-align: center;
  & small {
    color: var(--textSecondary);
  }
  & h2 {
    margin: 4px 16px;
    font: 17px/22px Inter-SemiBold;
  }
  & p {
    max-height: 40vh;
    margin: 0 16px 16px;
    overflow-y: auto;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
  & button {
    height: 46px;
    border: 0;
    border-top: 1px solid var(--border);
    background: none;
    color: var(--primary);
    font: 16px Inter-Medium;
    cursor: pointer;
  }
}

@media (min-width: 820px) {
  .phone {
    flex: none;
    width: 390px;
    height: var(--phone-height);
    border-radius: 46px;
    box-shadow:
      0 0 0 9px #111,
      0 0 0 10px #555,
      0 24px 60px #0004;
  }

  /* CSS cannot set env(safe-area-inset-*), so this pads the element that the app's safe-area
     provider measures them with. The insets count from the window's edges. */
  body > [style*="safe-area-inset"] {
    padding-top: calc(var(--phone-margin) + 47px) !important;
    padding-bottom: calc(var(--phone-margin) + 34px) !important;
  }

  .system-bars {
    position: absolute;
    inset: 11px 0 8px;
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: space-between;
    pointer-events: none;
    &::before {
      content: attr(data-phone-name);
      position: absolute;
      top: 6px;
      left: 32px;
      font-family: Inter-SemiBold;
    }
  }
  .camera-cutout {
    width: 104px;
    height: 30px;
    border-radius: 15px;
    background: #000;
  }
  .home-indicator {
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: var(--text);
  }
}
