html {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

body {
  height: 100vh;
  margin: 0;
  color: var(--text);
  background: var(--background);
  font-family: Nunito-ExtraBold, sans-serif;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  user-select: none;
}

#app * {
  scrollbar-width: none;
}

[data-preview-status='ready'] #app:empty::after {
  content: 'Trundle is closed';
  margin: auto;
  color: var(--secondaryText);
}

/* react-native-safe-area-context reads the insets from the padding of this probe element. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#status-bar,
#system-notice {
  position: fixed;
  pointer-events: none;
}

#status-bar {
  inset: 0 0 auto;
  font-size: 12px;
  line-height: var(--inset-top);
  text-align: center;
}

#status-bar::before {
  content: attr(data-time);
}

/* react-native-web ignores StatusBar, with which these views ask for light content. */
body:has([data-testid='celebration'], [role='dialog'], video:not([aria-hidden='true'] video))
  #status-bar {
  color: var(--white);
}

@media (min-height: 700px) {
  html {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  #status-bar {
    padding-right: calc(50% + 72px);
    font-size: 16px;
    line-height: 54px;
  }

  #status-bar::after {
    content: '';
    position: absolute;
    inset: 11px calc(50% - 58px);
    border-radius: 16px;
    background: #000;
  }
}

#system-notice {
  inset: auto 24px 96px;
  padding: 12px 16px;
  border-radius: 16px;
  color: var(--background);
  background: var(--text);
  font-size: 14px;
  text-align: center;
  opacity: 0;
}

#preview-error {
  position: fixed;
  inset: var(--inset-top) 16px auto;
  padding: 16px;
  border-radius: 20px;
  color: var(--debt);
  background: var(--debtTint);
  overflow-wrap: anywhere;
}

#preview-error:empty {
  display: none;
}

/* react-native-web draws a Switch as a track, a thumb and an input. These are the iOS sizes. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  left: 0;
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: var(--white) !important;
  box-shadow: 0 2px 4px #0003 !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 20px;
}

.time-picker {
  position: relative;
  display: flex;
  justify-content: center;
}

.time-picker::before {
  content: '';
  position: absolute;
  inset: 90px 0;
  border-radius: 10px;
  background: var(--track);
}

.picker-wheel {
  width: 72px;
  height: 36px;
  padding: 90px 0;
  overflow-y: scroll;
  scroll-snap-type: y mandatory;
  mask-image: linear-gradient(transparent, #000 42% 58%, transparent);
}

.picker-wheel > * {
  color: var(--secondaryText);
  font: 22px / 36px Nunito-SemiBold;
  text-align: center;
  scroll-snap-align: center;
  cursor: pointer;
}

.picker-wheel > [aria-selected='true'] {
  color: var(--text);
  font-family: Nunito-ExtraBold;
}

/* On a phone, the native stack keeps the focus out of a covered screen. */
#app [aria-hidden='true'] {
  interactivity: inert;
}
