/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #ffffff !important;
}

/* Keeps sheets and dialogs inside the phone frame of SimulatorLayout. */
@media (min-width: 820px) {
  [aria-modal='true'] {
    inset: 12px auto 12px max(0px, 50vw - 555px) !important;
    width: 390px;
    max-height: 844px;
    border-radius: 24px;
    overflow: hidden;
  }
}

/* The surrounding card is this field's frame. */
input[aria-label='Target time'] {
  outline: none;
}
