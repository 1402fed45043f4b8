export const stationChecks = {
  references: {
    title: 'Nawawalang record',
    hint: 'May record sa listahang ito na nakaturo sa record na wala naman.',
  },
};
