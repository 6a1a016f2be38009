export const APP_LOCK_TEXT = {
  title: "Dapple is locked",
  message: "Use your face, fingerprint or passcode to see your spots.",
  failedMessage: "Still locked. Try again with your face, fingerprint or passcode.",
  unlock: "Unlock",
  unlockPrompt: "Unlock Dapple",
  setting: "App lock",
  offSubtitle: "Asks for your face, fingerprint or passcode after 1 minute away",
  onSubtitle: "Locks after 1 minute away, and blocks screenshots",
  pausedSubtitle: "Paused: this phone has no passcode",
  enablePrompt: "Turn on app lock",
  disablePrompt: "Turn off app lock",
  notSecuredTitle: "Set a passcode first",
  notSecuredMessage:
    "App lock uses your phone's own passcode, face or fingerprint. Set one up in your phone's settings, then come back.",
  acknowledge: "OK",
  refused: "App lock was not changed",
} as const;
