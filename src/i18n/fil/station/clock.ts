export const clock = {
  question: '{{day}} ba ngayon? Kung hindi, itama ang petsa sa settings ng tablet.',
  title: 'Ito ba ang petsa ngayon?',
  lastUsed:
    'Huling ginamit ang app: {{day}}. Puwedeng magbago ang petsa ng tablet kapag naubos ang baterya, at mapupunta sa maling araw ang ise-save mo.',
  wayBack: 'Puwedeng ilipat ng may-ari ang mga record na mali ang petsa sa “I-check ang data”.',
  yes: 'Oo, tama ang petsa',
  no: 'Hindi, itatama ko',
  wrongDays: 'Mga record na mali ang petsa',
  wrongDaysHint:
    'Hindi pa dumarating ang mga araw na ito, o masyado nang matagal. Siguraduhing tama na ang petsa ng tablet, saka pindutin ang araw para ilipat ang mga record nito.',
  records: 'Mga record: {{number}}',
  move: {
    open: 'Ilipat mula sa maling petsa',
    title: 'Ilipat sa tamang araw',
    wrongDay: 'Maling petsa',
    rightDay: 'Tamang araw',
    preview:
      'Mga record na ililipat: {{records}}. Mga order sa mga ito: {{orders}}. Tingnan muna ang dalawang petsa: hindi na ito mababawi.',
    action: 'Ilipat',
    done: 'Nailipat sa {{day}}',
  },
};
