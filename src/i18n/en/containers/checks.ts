export const containersChecks = {
  gallonsHeld: { title: 'Gallons held', hint: 'The count is not the sum of what went out and came back.' },
  slimsHeld: { title: 'Slims held', hint: 'The count is not the sum of what went out and came back.' },
} as const;
