export const clock = {
  question: 'Is today {{day}}? If not, correct the date in the tablet’s settings.',
  title: 'Is this today’s date?',
  lastUsed:
    'The app was last used on {{day}}. A flat battery can change a tablet’s date, and what you save would go on the wrong day.',
  wayBack: 'The owner can move records from a wrong date in Check my data.',
  yes: 'Yes, the date is right',
  no: 'No, I will correct it',
  wrongDays: 'Records under a wrong date',
  wrongDaysHint:
    'These days are in the future, or too long ago. Make sure that the tablet’s date is right now, then tap a day to move its records.',
  records: 'Records: {{number}}',
  move: {
    open: 'Move records from a wrong date',
    title: 'Move to the right day',
    wrongDay: 'Wrong date',
    rightDay: 'Right day',
    preview:
      'Records that will move: {{records}}. Orders among them: {{orders}}. Check both dates first: there is no Undo.',
    action: 'Move records',
    done: 'Moved to {{day}}',
  },
} as const;
