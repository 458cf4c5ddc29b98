export default {
  promise: 'Read a page.\nEarn your scroll.',
  explanation:
    'Your apps stay locked until you read.\nWhat you read stays on your phone.',
  blockingContinues: 'Blocking continues while signed out.',
  continueWithEmail: 'Continue with Email',
  formatOverrideCountdown: countdown => `Emergency Override · ${countdown}`,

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
  codeNotSentTo: "It's too soon for a new code.\nEnter the last one we sent to",
  codeLabel: 'Six-digit code',
  checkingCode: 'Checking your code…',
  codeHint: "Can't find it? Look in your spam folder.",
  resendCode: 'Send a new code',
  formatResendCountdown: countdown => `Send a new code in ${countdown}`,
  codeResent: 'New code sent',
};
