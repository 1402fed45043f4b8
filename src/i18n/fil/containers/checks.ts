export const containersChecks = {
  gallonsHeld: { title: 'Hiram na gallon', hint: 'Hindi tugma ang bilang sa mga lumabas at bumalik.' },
  slimsHeld: { title: 'Hiram na slim', hint: 'Hindi tugma ang bilang sa mga lumabas at bumalik.' },
};
