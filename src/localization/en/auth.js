export default {
  promise: 'Read a page.\nEarn your scroll.',
  explanation:
    'Your apps stay locked until you read.\nWhat you read stays on your phone.',
  blockingContinues: "Blocking continues while you're signed out.",
  continueWithEmail: 'Continue with Email',
  formatOverridesLeft: count =>
    `Emergency Override · ${count === 0 ? 'none' : count} left`,
  formatOverrideCountdown: countdown => `Emergency Override · ${countdown}`,
  formatStrictModeEnd: time => `Strict Mode until ${time}`,
  terms: 'Terms of Use',
  privacy: 'Privacy Policy',

  connectTitle: 'Connect to sign in',
  offline: "You're offline right now.",
  unreachable: "We couldn't get through.",
  formatRateLimit: timeLeft => `Too many tries. Try again in ${timeLeft}.`,

  emailTitle: "What's your email?",
  emailMessage:
    "We'll send you a six-digit code. There's no password to remember.",
  emailLabel: 'Email address',
  emailPlaceholder: 'you@example.com',
  emailRequired: 'Enter your email address.',
  sendCode: 'Send code',

  codeTitle: 'Check your email',
  codeSentTo: 'Enter the code we sent to',
  codeNotSentTo: "It's too soon for a new code. Enter the last one sent to",
  codeLabel: 'Six-digit code',
  checkingCode: 'Checking your code…',
  codeHint: "Can't find it? Look in your spam folder.",
  resendCode: 'Send a new code',
  formatResendCountdown: countdown => `Send a new code in ${countdown}`,
  codeResent: 'New code sent',
};
