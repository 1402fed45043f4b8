export const people = {
  who: 'Who is using the tablet?',
  switch: '{{name}}. Switch profile',
  switchTitle: 'Switch profile',
  lock: 'Lock',
  pin: 'PIN',
  pinFor: 'PIN for {{name}}',
  hasPin: 'Has a PIN',
  forgot: 'Forgot the PIN?',
  askOwner: 'Forgot it? The owner can set a new one in Settings.',
  recoverTitle: 'Set a new PIN',
  code: 'Recovery code',
  codeHint: 'The code that you wrote down when you set the PIN.',
  newPin: 'New PIN',
  codeTitle: 'Write down your recovery code',
  codeText:
    'It is the only way back in if you forget your PIN, and it is shown only now. Keep it away from the tablet.',
  codeDone: 'I wrote it down',
} as const;
