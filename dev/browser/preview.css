:root {
  color-scheme: light dark;
}

/*
 * A desktop browser has no safe area, so these give the element that react-native-safe-area-context
 * measures the insets of a phone with a notch, or of a small phone without one.
 */
body > div[style*="safe-area-inset"] {
  padding: 47px 0 34px !important;
}

@media (max-width: 359px) {
  body > div[style*="safe-area-inset"] {
    padding: 20px 0 0 !important;
  }
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

.viewfinder,
.html-frame {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.date-time-input {
  align-self: center;
  padding: 12px;
  border: 1px solid GrayText;
  border-radius: 12px;
  font: 18px system-ui;
}

.preview-page {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  padding: 16px;
  background: light-dark(#e6eceb, #1c3435);
  font: 14px system-ui;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 32px;
  box-shadow: 0 8px 32px #0003;
}

.switch-panel {
  display: grid;
  grid-template-columns: 150px 140px;
  gap: 10px 8px;
  align-items: center;
  max-height: 100%;
  padding: 0;
  overflow-y: auto;
  border: 0;
}

.switch-panel legend {
  margin-bottom: 12px;
  font-weight: 700;
}
